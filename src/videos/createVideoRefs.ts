import { formatTimestamp } from '../utils/formatTimestamp';
import type { IdGenerator } from '../utils/IdGenerator';
import { inheritCorrection } from './corrections';
import type { InspectedVideo } from './inspectVideo';
import type { StartTimeCandidate, VideoRef } from './model';
import { computeChapterOffsetMs, identifyChapter } from './startTime/chapters';
import {
  resolveStartTime,
  type StartTimeContext,
} from './startTime/resolveStartTime';

interface VideoRefOptions {
  sessionId: string;
  /** The videos that the session already has. */
  earlierVideos: VideoRef[];
  context: StartTimeContext;
  idGenerator: IdGenerator;
}

/** Updates a stored chapter when earlier chapters of its recording arrive after it. */
function setChapterOffset(video: VideoRef, offsetMs: number): VideoRef {
  if (video.chapter === null || video.chapter.offsetMs === offsetMs) {
    return video;
  }
  const deltaMs = offsetMs - video.chapter.offsetMs;
  const startTimeCandidates = video.startTimeCandidates.map(
    ({ source, startTime }): StartTimeCandidate => ({
      source,
      startTime: source.startsWith('headerStart')
        ? formatTimestamp(Date.parse(startTime) + deltaMs)
        : startTime,
    }),
  );
  const createdAt =
    startTimeCandidates.find(({ source }) => source === video.startTimeSource)
      ?.startTime ?? video.createdAt;
  // A confirmed video keeps its aligned start, so alignOffsetMs absorbs deltaMs.
  const isPinned =
    video.alignmentState === 'confirmed' && createdAt !== video.createdAt;
  return {
    ...video,
    createdAt,
    startTimeCandidates,
    alignOffsetMs: video.alignOffsetMs + (isPinned ? deltaMs : 0),
    chapter: { ...video.chapter, offsetMs },
  };
}

/** Resolves the start of each new video. Also returns `earlierVideos`, with their chapter offsets updated. */
export function createVideoRefs(
  inspectedVideos: InspectedVideo[],
  { sessionId, earlierVideos, context, idGenerator }: VideoRefOptions,
): { newVideos: VideoRef[]; earlierVideos: VideoRef[] } {
  const files = inspectedVideos.map(video => ({
    ...video,
    chapter: identifyChapter(video),
  }));
  const allFiles = [...earlierVideos, ...files];
  const updatedVideos = earlierVideos.map(video =>
    setChapterOffset(video, computeChapterOffsetMs(video, allFiles)),
  );
  const newVideos = files.map(file => {
    const offsetMs = computeChapterOffsetMs(file, allFiles);
    const resolution = resolveStartTime(file, context, offsetMs);
    const video: VideoRef = {
      id: idGenerator.createId(),
      sessionId,
      assetUri: file.assetUri,
      fileName: file.fileName,
      createdAt: resolution.proposal?.startTime ?? null,
      durationMs: file.durationMs,
      alignOffsetMs: 0,
      width: file.width,
      height: file.height,
      frameRate: file.frameRate,
      hasAudio: file.hasAudio,
      fingerprint: file.fingerprint,
      startTimeSource: resolution.proposal?.source ?? null,
      startTimeCandidates: resolution.candidates,
      alignmentState: resolution.needsConfirmation
        ? 'unconfirmed'
        : 'automatic',
      isAlignmentAssumed: false,
      isEdited: resolution.isEdited,
      cameraId: resolution.cameraId,
      chapter: file.chapter && { ...file.chapter, offsetMs },
    };
    return inheritCorrection(video, updatedVideos);
  });
  return { newVideos, earlierVideos: updatedVideos };
}
