import { format } from 'node:util';

let messages: string[] = [];

// A test that expects output replaces the method: jest.spyOn(console, 'error').mockImplementation().
beforeEach(() => {
  messages = [];
  for (const level of ['error', 'warn'] as const) {
    console[level] = (...args) => messages.push(`console.${level}: ${format(...args)}`);
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`unexpected console output:\n${messages.join('\n\n')}`);
  }
});
