import type { StartTimeSource } from '../model';
import { isUtcGoPro, type CameraFamily } from './cameraFamily';
import { getModel, getTag, type Evidence } from './Evidence';
import { computeGpsStart } from './gpsStart';
import { filterPlausibleTime, parsePixelFileName } from './parseTimes';
import { addToTime, MAX_NAME_LEAD_MS, type Readings } from './readings';

/** mvhd and file names hold whole seconds. */
const ROUNDING_ERROR_MS = 2000;
const MAX_HEADER_DELAY_MS = 10_000;
const FUJIFILM_HEADER_DELAY_MS = 24_500;
const MIN_REAL_TIME_FPS = 20;
const MAX_REAL_TIME_FPS = 61;
const MIN_SLOW_MOTION_FACTOR = 1.5;

interface FamilyRuleResult {
  /** The sources that this family's start comes from, best first. */
  sources: StartTimeSource[];
  /** The sources that need no confirmation, unless the video is edited. */
  trustedSources?: StartTimeSource[];
  isEdited?: boolean;
  /** Replacements for readings that this family writes differently. */
  readings?: Partial<Readings>;
}

type FamilyRule = (
  evidence: Evidence,
  readings: Readings,
  overlapsSession: (startTimeMs: number) => boolean,
) => FamilyRuleResult;

const applyAppleRule: FamilyRule = evidence => {
  const hasHandler = (name: string) =>
    evidence.handlerNames.includes(`Core Media ${name}`);
  const isTimeLapse = hasHandler('Video') && !hasHandler('Audio');
  // A MOV loses its model and its metadata track when Photos renders an edit.
  const isRendered =
    evidence.brands.includes('qt  ') &&
    hasHandler('Video') &&
    !hasHandler('Metadata') &&
    getModel(evidence) === '';
  return {
    sources: ['captureDate', 'photoLibrary', 'headerStartUtc'],
    trustedSources: ['captureDate'],
    isEdited: isTimeLapse || isRendered,
  };
};

function hasRetimedCapture(evidence: Evidence): boolean {
  const captureFps = parseFloat(getTag(evidence, 'com.android.capture.fps'));
  return (
    captureFps < MIN_REAL_TIME_FPS ||
    (captureFps > MAX_REAL_TIME_FPS &&
      captureFps > (evidence.frameRate ?? 0) * MIN_SLOW_MOTION_FACTOR)
  );
}

/** A gallery's trim keeps mvhd and writes the time of the edit to tkhd. */
function isTrimmed({ headerTimeMs, trackTimeMs }: Evidence): boolean {
  return (
    (trackTimeMs ?? NaN) - (filterPlausibleTime(headerTimeMs) ?? NaN) >
    MAX_HEADER_DELAY_MS
  );
}

/** A paused, trimmed or retimed recording does not fill the time from its name to mvhd. */
function doesNameMatchHeader(evidence: Evidence, readings: Readings): boolean {
  const isWithinLead = (timeMs: number | null, maxLeadMs: number) => {
    const leadMs = (timeMs ?? NaN) - (readings.fileName ?? NaN);
    return leadMs >= -ROUNDING_ERROR_MS && leadMs <= maxLeadMs;
  };
  const maxLeadMs = evidence.durationMs === null ? Infinity : MAX_NAME_LEAD_MS;
  // A few Pixels write the start to mvhd. Any other name that equals mvhd may be an import tool's copy of the end.
  const isPixel = parsePixelFileName(evidence.fileName) !== null;
  return (
    isWithinLead(readings.headerEndUtc, maxLeadMs) ||
    (isPixel && isWithinLead(readings.headerStartUtc, ROUNDING_ERROR_MS))
  );
}

/** An Apple creationdate in an Android file holds the end. A later mvhd is the time of a rewrite. */
function isRewritten({ captureDate, headerStartUtc }: Readings): boolean {
  return (headerStartUtc ?? NaN) - (captureDate ?? NaN) > MAX_HEADER_DELAY_MS;
}

// Android writes mvhd when the recording stops.
const applyAndroidRule: FamilyRule = (evidence, readings) => {
  const hasNameTime = readings.fileName !== null;
  return {
    sources: ['fileName', 'headerEndUtc'],
    trustedSources:
      evidence.durationMs === null
        ? ['fileName']
        : ['fileName', 'headerEndUtc'],
    isEdited:
      isTrimmed(evidence) ||
      hasRetimedCapture(evidence) ||
      (hasNameTime
        ? !doesNameMatchHeader(evidence, readings)
        : isRewritten(readings)),
  };
};

// Telegram's copies have Android's handler names too, so mvhd counts only with a matching name.
const applyProbablyAndroidRule: FamilyRule = (...parameters) => ({
  ...applyAndroidRule(...parameters),
  trustedSources: ['fileName'],
});

const applyGoProRule: FamilyRule = (evidence, _, overlapsSession) => {
  const clockSources: StartTimeSource[] = isUtcGoPro(evidence)
    ? ['headerStartUtc', 'headerStartLocal']
    : ['headerStartLocal', 'headerStartUtc'];
  const gpsStart = computeGpsStart(evidence.gpsReadings);
  // A GPS time without a fix is used only when it falls in the session.
  return gpsStart && (gpsStart.hasFix || overlapsSession(gpsStart.startTimeMs))
    ? {
        sources: ['gps', ...clockSources],
        trustedSources: ['gps'],
        isEdited: !gpsStart.isRealTime,
      }
    : { sources: clockSources };
};

const applyFujifilmRule: FamilyRule = (_, readings) => ({
  sources: ['captureDate', 'exifLocal', 'headerEndLocal', 'headerEndUtc'],
  readings: {
    headerEndUtc: addToTime(readings.headerEndUtc, -FUJIFILM_HEADER_DELAY_MS),
    headerEndLocal: addToTime(
      readings.headerEndLocal,
      -FUJIFILM_HEADER_DELAY_MS,
    ),
  },
});

// Canon, Nikon and Olympus write mvhd as UTC or as local time, by model. EXIF tells which.
const applyExifCameraRule: FamilyRule = () => ({
  sources: ['captureDate', 'exifLocal', 'headerStartUtc', 'headerStartLocal'],
});

// Sony, Panasonic and recent DJI write mvhd as UTC. Older DJI models write local time.
const applyUtcCameraRule: FamilyRule = () => ({
  sources: ['headerStartUtc', 'fileName', 'exifLocal', 'headerStartLocal'],
});

// mvhd holds the time of encoding, so only a name or a copied capture date is proposed.
const applyReencodedRule: FamilyRule = () => ({
  sources: ['fileName', 'captureDate'],
});

export const FAMILY_RULES: Record<CameraFamily, FamilyRule> = {
  apple: applyAppleRule,
  android: applyAndroidRule,
  probablyAndroid: applyProbablyAndroidRule,
  goPro: applyGoProRule,
  utcCamera: applyUtcCameraRule,
  exifCamera: applyExifCameraRule,
  fujifilm: applyFujifilmRule,
  reencoded: applyReencodedRule,
  unknown: applyExifCameraRule,
};
