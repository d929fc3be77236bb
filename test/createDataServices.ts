import type { HapticPattern, Haptics } from '../src/services/Haptics';
import type { Mark, Session } from '../src/sessions/model';
import { listMarks, listSessions } from '../src/sessions/store';
import { addSession } from '../src/sessions/writes';
import { createDatabase, type Database } from '../src/storage/Database';
import type { IdGenerator } from '../src/utils/IdGenerator';
import { FakeClock } from './fakes/FakeClock';
import { FakeFileStore } from './fakes/FakeFileStore';
import { FakeKeyValueStore } from './fakes/FakeKeyValueStore';
import { FakeReelRenderer } from './fakes/FakeReelRenderer';
import { FakeVideoLibrary } from './fakes/FakeVideoLibrary';
import { FakeWatchLink } from './fakes/FakeWatchLink';
import { SequentialIdGenerator } from './fakes/SequentialIdGenerator';
import { createMarkFixture, createSessionFixture } from './fixtures/records';

/** The services that operations need, without React. */
export interface DataServices {
  keyValueStore: FakeKeyValueStore;
  database: Database;
  clock: FakeClock;
  idGenerator: IdGenerator;
  watchLink: FakeWatchLink;
  fileStore: FakeFileStore;
  videoLibrary: FakeVideoLibrary;
  reelRenderer: FakeReelRenderer;
  haptics: Haptics;
  playedHaptics: HapticPattern[];
}

export function createDataServices(
  entries: Record<string, string> = {},
): DataServices {
  const keyValueStore = new FakeKeyValueStore(entries);
  const fileStore = new FakeFileStore();
  const playedHaptics: HapticPattern[] = [];
  return {
    keyValueStore,
    database: createDatabase(keyValueStore),
    clock: new FakeClock(),
    idGenerator: new SequentialIdGenerator(),
    watchLink: new FakeWatchLink(),
    fileStore,
    videoLibrary: new FakeVideoLibrary(),
    reelRenderer: new FakeReelRenderer(fileStore),
    haptics: { playHaptic: pattern => playedHaptics.push(pattern) },
    playedHaptics,
  };
}

/** Returns the services of the next launch: the stored entries remain, and nothing in memory. */
export function reopenDatabase(services: DataServices): DataServices {
  const keyValueStore = new FakeKeyValueStore(
    services.keyValueStore.getEntries(),
  );
  return {
    ...services,
    keyValueStore,
    database: createDatabase(keyValueStore),
  };
}

/** Resolves once the database's queue is empty and its listeners have run. */
export async function waitForDatabase({
  database,
}: Pick<DataServices, 'database'>): Promise<void> {
  // The second round covers tasks that the first round's tasks have queued.
  for (let round = 0; round < 2; round += 1) {
    await database.getProblems().catch(() => undefined);
  }
}

export async function seedSession(
  { database }: Pick<DataServices, 'database'>,
  overrides: Partial<Session> = {},
  marks: Mark[] = [],
): Promise<void> {
  await database.write(transaction =>
    addSession(transaction, createSessionFixture(overrides), marks),
  );
}

/** Returns `markCount` marks, 50 ms apart from 50 ms, so that 2,000 fit the session fixture. */
export function createMarkSeries(markCount: number): Mark[] {
  return Array.from({ length: markCount }, (_, index) =>
    createMarkFixture({ offsetMs: (index + 1) * 50 }),
  );
}

/** Latest start first. */
export async function readAllSessions({
  database,
}: Pick<DataServices, 'database'>): Promise<Session[]> {
  const entries = await database.read(listSessions);
  return entries.map(entry => entry.session);
}

export function readSessionMarks(
  { database }: Pick<DataServices, 'database'>,
  sessionId = 'session-1',
): Promise<Mark[]> {
  return database.read(reader => listMarks(reader, sessionId));
}

/** The marks of every session, earliest session first. */
export async function readAllMarks(
  services: Pick<DataServices, 'database'>,
): Promise<Mark[]> {
  const sessions = (await readAllSessions(services)).reverse();
  const marks = await Promise.all(
    sessions.map(({ id }) => readSessionMarks(services, id)),
  );
  return marks.flat();
}
