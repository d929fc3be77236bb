import { listReels, listUnfinishedReels, writeReel } from '../reels/store';
import type { Services } from '../services/Services';
import { readStoredMarks } from '../sessions/markPages';
import {
  MAX_MARKS_PER_SESSION,
  type Mark,
  type Session,
} from '../sessions/model';
import { assignMarksToSession, compareSessions } from '../sessions/rules';
import { readLiveRecords, type SessionRecord } from '../sessions/SessionRecord';
import type { SessionSummary } from '../sessions/store';
import {
  appendToSummary,
  EMPTY_MARK_SUMMARY,
  resolveSummaryTags,
} from '../sessions/summary';
import { addSession, replaceWithTombstone } from '../sessions/writes';
import type { Reader } from '../storage/Transaction';
import { readTagIdResolver } from '../tags/store';
import { formatTimestamp } from '../utils/formatTimestamp';
import { revokeAssumedAlignments } from './revokeAssumedAlignments';
import { moveVideos } from './sessionSpan';

export type MergeRefusal =
  /** Fewer than two sessions were given, or one of them no longer exists. */
  | { reason: 'sessionMissing' }
  | { reason: 'recording' | 'exporting'; sessionName: string }
  | { reason: 'tooManyMarks'; markCount: number };

export class MergeRefusedError extends Error {
  constructor(readonly refusal: MergeRefusal) {
    super(`The merge is refused: ${JSON.stringify(refusal)}`);
  }
}

export type MergePreview =
  { refusal: MergeRefusal } | { refusal: null; merged: SessionSummary };

type MergePlan =
  | { refusal: MergeRefusal }
  /** `session` still has the id of the earliest source. */
  | {
      refusal: null;
      sources: SessionRecord[];
      session: Session;
      marks: Mark[];
    };

async function findRefusal(
  reader: Reader,
  sources: SessionRecord[],
): Promise<MergeRefusal | null> {
  const unfinishedReels = await listUnfinishedReels(reader);
  const exportingReels = unfinishedReels.filter(
    reel => reel.state === 'exporting',
  );
  let markCount = 0;
  for (const { session, summary } of sources) {
    if (session.state === 'recording') {
      return { reason: 'recording', sessionName: session.name };
    }
    if (exportingReels.some(reel => reel.sessionId === session.id)) {
      return { reason: 'exporting', sessionName: session.name };
    }
    markCount += summary.markCount;
  }
  return markCount > MAX_MARKS_PER_SESSION
    ? { reason: 'tooManyMarks', markCount }
    : null;
}

async function planMerge(
  reader: Reader,
  sessionIds: string[],
): Promise<MergePlan> {
  const uniqueIds = [...new Set(sessionIds)];
  const sources = await readLiveRecords(reader, uniqueIds);
  const [earliest] = sources.sort((first, second) =>
    compareSessions(first.session, second.session),
  );
  if (
    earliest === undefined ||
    sources.length < Math.max(uniqueIds.length, 2)
  ) {
    return { refusal: { reason: 'sessionMissing' } };
  }
  const refusal = await findRefusal(reader, sources);
  if (refusal !== null) {
    return { refusal };
  }

  const marks: Mark[] = [];
  for (const source of sources) {
    marks.push(...(await readStoredMarks(reader, source)));
  }
  const endTimesMs = sources.map(({ session }) =>
    Date.parse(session.endedAt ?? session.startedAt),
  );
  const session: Session = {
    ...earliest.session,
    endedAt: formatTimestamp(Math.max(...endTimesMs)),
    mergedFrom: sources.map(source => source.session.id),
  };
  return { refusal: null, sources, session, marks };
}

/** Returns what `mergeSessions` would produce, or why it would refuse. Changes nothing. */
export function previewMerge(
  { database }: Pick<Services, 'database'>,
  sessionIds: string[],
): Promise<MergePreview> {
  return database.read(async reader => {
    const plan = await planMerge(reader, sessionIds);
    if (plan.refusal !== null) {
      return plan;
    }
    const summary = resolveSummaryTags(
      appendToSummary(
        EMPTY_MARK_SUMMARY,
        assignMarksToSession(plan.marks, plan.session),
      ),
      await readTagIdResolver(reader),
    );
    return { refusal: null, merged: { session: plan.session, summary } };
  });
}

/** Replaces the sessions with one that has a new id. Throws a MergeRefusedError. */
export function mergeSessions(
  {
    database,
    clock,
    idGenerator,
  }: Pick<Services, 'database' | 'clock' | 'idGenerator'>,
  sessionIds: string[],
): Promise<Session> {
  return database.write(async transaction => {
    const plan = await planMerge(transaction, sessionIds);
    if (plan.refusal !== null) {
      throw new MergeRefusedError(plan.refusal);
    }
    const session = {
      ...plan.session,
      id: idGenerator.createId(),
      updatedAt: formatTimestamp(clock.getTimeMs()),
    };
    await addSession(transaction, session, plan.marks);
    for (const source of plan.sources) {
      if (plan.marks.length > source.summary.markCount) {
        await revokeAssumedAlignments(transaction, source.session.id);
      }
      await moveVideos(transaction, source.session, session);
      for (const reel of await listReels(transaction, source.session.id)) {
        await writeReel(transaction, { ...reel, sessionId: session.id });
      }
    }
    await replaceWithTombstone(transaction, plan.sources, {
      mergedInto: session.id,
    });
    return session;
  });
}
