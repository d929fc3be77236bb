import type { Clock } from '../../src/utils/Clock';

/** A clock that moves only when a test moves it. */
export class FakeClock implements Clock {
  is24HourFormat = true;
  private monotonicTimeMs = 0;

  constructor(
    private timeMs = Date.parse('2027-01-10T10:00:00.000Z'),
    private readonly utcOffsetMinutes = 0,
  ) {}

  getTimeMs(): number {
    return this.timeMs;
  }

  getMonotonicTimeMs(): number {
    return this.monotonicTimeMs;
  }

  getUtcOffsetMinutes(): number {
    return this.utcOffsetMinutes;
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
    this.monotonicTimeMs += durationMs;
  }

  /** Changes the wall clock and leaves the monotonic clock as it is. */
  setWallTime(timeMs: number): void {
    this.timeMs = timeMs;
  }
}
