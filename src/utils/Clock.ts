export interface Clock {
  /** Wall-clock time in milliseconds since the Unix epoch. */
  getTimeMs(): number;
  /** Time from an arbitrary origin that wall-clock changes do not affect. */
  getMonotonicTimeMs(): number;
  /** Offset of the device's time zone at `timeMs`, positive east of UTC. */
  getUtcOffsetMinutes(timeMs: number): number;
  /** Whether the device writes 13:00 rather than 1:00 PM. */
  readonly is24HourFormat: boolean;
}

// React Native provides this global but declares no type for it.
declare const performance: { now(): number };

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  getUtcOffsetMinutes: timeMs => 0 - new Date(timeMs).getTimezoneOffset(),
  is24HourFormat: new Date(2000, 0, 1, 13)
    .toLocaleTimeString(undefined, { hour: 'numeric' })
    .includes('13'),
};
