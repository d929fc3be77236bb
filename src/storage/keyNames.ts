/** The name of every stored key: a kind, then any ids, joined by slashes. */
export const keyNames = {
  formatVersion: 'formatVersion',
  journal: 'journal',
  journalChunk: (chunkIndex: number): string => `journalChunk/${chunkIndex}`,
  backupCount: 'backupCount',
  backup: (backupIndex: number): string => `backup/${backupIndex}`,

  settings: 'settings',
  tags: 'tags',
  tagTombstones: 'tagTombstones',

  sessionOverview: 'sessionOverview',
  session: (sessionId: string): string => `session/${sessionId}`,
  markPage: (sessionId: string, pageIndex: number): string =>
    `markPage/${sessionId}/${pageIndex}`,
  sessionTombstone: (sessionId: string): string =>
    `sessionTombstone/${sessionId}`,
  deletedSessionIds: 'deletedSessionIds',
  allDataTombstone: 'allDataTombstone',
  watchClockLag: 'watchClockLag',
  watchReceipts: (sessionId: string, bucket: string): string =>
    `watchReceipts/${sessionId}/${bucket}`,

  video: (videoId: string): string => `video/${videoId}`,
  sessionVideoIds: (sessionId: string): string =>
    `sessionVideoIds/${sessionId}`,
  reel: (reelId: string): string => `reel/${reelId}`,
  sessionReelIds: (sessionId: string): string => `sessionReelIds/${sessionId}`,
  unfinishedReels: 'unfinishedReels',
} as const;

export type KeyKind = keyof typeof keyNames;

/** Returns the kind of a key name and its first id, which is '' for a name without one. */
export function parseKeyName(keyName: string): { kind: KeyKind; id: string } {
  const [kind, id = ''] = keyName.split('/');
  return { kind: kind as KeyKind, id };
}
