// Each test gets a new fake clock, which starts at the real time and has no pending timer.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

// Not after each test: the unmount that follows starts 60 s cache timers, which must be fake too.
afterAll(() => {
  jest.useRealTimers();
});
