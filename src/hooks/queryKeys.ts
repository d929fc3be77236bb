/**
 * Every react-query key. A commit refreshes the queries whose key starts with the root
 * of the changed entity (see refreshQueries.ts), so mutations invalidate nothing.
 * Give a derived query a key under the root of the entity that it reads.
 */
export const queryKeys = {
  startup: ['startup'],
  storageProblems: ['storageProblems'],
  markRecorder: ['markRecorder'],
  settings: ['settings'],
  tags: ['tags'],
  watchStatus: ['watchStatus'],
  hasNewerWatchMessage: ['hasNewerWatchMessage'],

  sessionList: ['sessionList'],
  sessions: ['sessions'],
  sessionOverview: ['sessions', 'overview'],
  session: (sessionId: string) => ['sessions', 'byId', sessionId] as const,
  mergePreviews: ['sessions', 'mergePreview'],
  mergePreview: (sessionIds: string[]) =>
    ['sessions', 'mergePreview', sessionIds] as const,

  marks: ['marks'],
  sessionMarks: (sessionId: string) => ['marks', sessionId] as const,
  firstMarkPage: (sessionId: string) =>
    ['marks', sessionId, 'firstPage'] as const,

  videos: ['videos'],
  missingAssets: (assetUris: string[]) =>
    ['videos', 'missingAssets', assetUris] as const,
  sessionVideos: (sessionId: string) =>
    ['videos', 'bySession', sessionId] as const,

  reels: ['reels'],
  reel: (reelId: string) => ['reels', 'byId', reelId] as const,
  sessionReels: (sessionId: string) =>
    ['reels', 'bySession', sessionId] as const,
  unfinishedReels: ['reels', 'unfinished'],
  unsavedReelFields: (reelId: string) => ['unsavedReelFields', reelId] as const,

  thumbnail: (assetUri: string, positionMs: number) =>
    ['thumbnail', assetUri, positionMs] as const,
} as const;
