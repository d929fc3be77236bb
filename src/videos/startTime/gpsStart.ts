import type { GpsReading } from '../container/gpmf';

const MAX_DEVIATION_MS = 2000;

interface GpsStart {
  startTimeMs: number;
  hasFix: boolean;
  /** False when GPS time and video time advance at different rates, as in a time-lapse. */
  isRealTime: boolean;
}

export function computeGpsStart(readings: GpsReading[]): GpsStart | null {
  const hasFix = readings.some(reading => reading.hasFix);
  const startTimesMs = readings
    .filter(reading => reading.hasFix === hasFix)
    .map(reading => reading.utcTimeMs - reading.sampleTimeMs);
  // The first payload can be 1.4 s early, which the median ignores.
  const medianMs = [...startTimesMs].sort((first, second) => first - second)[
    Math.floor(startTimesMs.length / 2)
  ];
  if (medianMs === undefined) {
    return null;
  }
  const agreeingCount = startTimesMs.filter(
    timeMs => Math.abs(timeMs - medianMs) <= MAX_DEVIATION_MS,
  ).length;
  const isRealTime = agreeingCount > startTimesMs.length / 2;
  return {
    startTimeMs: isRealTime ? medianMs : (startTimesMs[0] ?? medianMs),
    hasFix,
    isRealTime,
  };
}
