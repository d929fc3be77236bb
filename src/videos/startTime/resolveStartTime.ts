import { millisecondsInMinute } from 'date-fns/constants';
import { formatTimestamp } from '../../utils/formatTimestamp';
import type { StartTimeCandidate, StartTimeSource } from '../model';
import { createCameraId, detectCameraFamily } from './cameraFamily';
import type { Evidence } from './Evidence';
import { FAMILY_RULES } from './familyRules';
import { computeReadings, inferUtcOffsetMinutes } from './readings';

/** A camera's clock is taken to be wrong by up to this much before another reading is tried. */
const MAX_CLOCK_ERROR_MS = 20 * millisecondsInMinute;

export interface StartTimeContext {
  /** Null when the videos come first and the session is made from them. */
  sessionRange: { startMs: number; endMs: number } | null;
  /** The session's offset, or the device's when there is no session. */
  utcOffsetMinutes: number;
}

interface StartTimeResolution {
  /** Null when the file has no usable start time. */
  proposal: StartTimeCandidate | null;
  /** Every reading, the camera family's own first. */
  candidates: StartTimeCandidate[];
  needsConfirmation: boolean;
  isEdited: boolean;
  /** Null when no camera clock relates this video to others. */
  cameraId: string | null;
}

/** Returns the time between the video and the session, which is 0 when they overlap. */
function computeSessionGapMs(
  startTimeMs: number,
  { durationMs }: Evidence,
  { sessionRange }: StartTimeContext,
): number {
  return sessionRange === null
    ? Infinity
    : Math.max(
        0,
        startTimeMs - sessionRange.endMs,
        sessionRange.startMs - startTimeMs - (durationMs ?? 0),
      );
}

/** Decides when the first frame was recorded. docs/alignment.md lists the rules. */
export function resolveStartTime(
  evidence: Evidence,
  context: StartTimeContext,
  chapterOffsetMs = 0,
): StartTimeResolution {
  const utcOffsetMinutes =
    (context.sessionRange ? null : inferUtcOffsetMinutes(evidence)) ??
    context.utcOffsetMinutes;
  const getGapMs = (startTimeMs: number) =>
    computeSessionGapMs(startTimeMs, evidence, context);
  const family = detectCameraFamily(evidence);
  const plainReadings = computeReadings(
    evidence,
    utcOffsetMinutes,
    chapterOffsetMs,
  );
  const ruleResult = FAMILY_RULES[family](
    evidence,
    plainReadings,
    startTimeMs => getGapMs(startTimeMs) === 0,
  );
  const { sources, trustedSources = [], isEdited = false } = ruleResult;
  const readings = { ...plainReadings, ...ruleResult.readings };

  const candidates = [
    ...new Set([...sources, ...(Object.keys(readings) as StartTimeSource[])]),
  ].flatMap(source => {
    const timeMs = readings[source];
    return timeMs === null
      ? []
      : [{ source, startTime: formatTimestamp(Math.round(timeMs)) }];
  });
  const ownCandidates = candidates.filter(({ source }) =>
    sources.includes(source),
  );
  const fallbackCandidates = family === 'reencoded' ? [] : candidates;
  const findWithin = (list: StartTimeCandidate[], maxGapMs: number) =>
    list.find(({ startTime }) => getGapMs(Date.parse(startTime)) <= maxGapMs);

  // A trusted time outside the session is kept: the video is from another time.
  const [best] = ownCandidates;
  const isTrusted =
    best !== undefined && trustedSources.includes(best.source) && !isEdited;
  const proposal = isTrusted
    ? best
    : (findWithin(ownCandidates, 0) ??
      findWithin(ownCandidates, MAX_CLOCK_ERROR_MS) ??
      findWithin(fallbackCandidates, 0) ??
      best ??
      fallbackCandidates[0] ??
      null);
  const missesSession =
    context.sessionRange !== null &&
    findWithin(ownCandidates.slice(0, 1), 0) === undefined;

  return {
    proposal,
    candidates,
    needsConfirmation: !isTrusted || missesSession,
    isEdited,
    cameraId:
      proposal === null || isEdited || family === 'reencoded'
        ? null
        : createCameraId(evidence),
  };
}
