import type { Clock } from '../../src/services/Clock';

/** Follows Jest's fake timers. Setting or advancing it changes the time and fires no timer. */
export class FakeClock implements Clock {
  now() {
    return new Date();
  }

  setTime(time: string | Date) {
    jest.setSystemTime(new Date(time));
  }

  advanceTime(durationMs: number) {
    jest.setSystemTime(Date.now() + durationMs);
  }
}
