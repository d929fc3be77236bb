import type { Reel } from '../src/reels/model';
import { readReel } from '../src/reels/store';
import type { Services } from '../src/services/Services';
import type { Mark, Session } from '../src/sessions/model';
import { listMarks, listSessions } from '../src/sessions/store';

/** Resolves once the database's queue is empty and its listeners have run. */
export async function waitForDatabase({
  database,
}: Pick<Services, 'database'>): Promise<void> {
  // The second round covers tasks that the first round's tasks have queued.
  for (let round = 0; round < 2; round += 1) {
    await database.getProblems().catch(() => undefined);
  }
}

/** Latest start first. */
export async function readAllSessions({
  database,
}: Pick<Services, 'database'>): Promise<Session[]> {
  const entries = await database.read(listSessions);
  return entries.map(entry => entry.session);
}

export function readSessionMarks(
  { database }: Pick<Services, 'database'>,
  sessionId = 'session-1',
): Promise<Mark[]> {
  return database.read(reader => listMarks(reader, sessionId));
}

/** The marks of every session, earliest session first. */
export async function readAllMarks(
  services: Pick<Services, 'database'>,
): Promise<Mark[]> {
  const sessions = (await readAllSessions(services)).reverse();
  const marks = await Promise.all(
    sessions.map(({ id }) => readSessionMarks(services, id)),
  );
  return marks.flat();
}

export function readSeededReel({
  database,
}: Pick<Services, 'database'>): Promise<Reel | null> {
  return database.read(reader => readReel(reader, 'reel-1'));
}
