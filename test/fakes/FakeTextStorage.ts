import type { TextStorage } from '../../src/services/TextStorage';

export class FakeTextStorage implements TextStorage {
  constructor(public value: string | null = null) {}

  async read() {
    return this.value;
  }

  async write(value: string) {
    this.value = value;
  }

  async clear() {
    this.value = null;
  }
}
