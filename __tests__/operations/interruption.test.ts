import { generateData } from '../../dev/benchmarks/generateData';
import {
  deleteSessions,
  purgeDeletedSessions,
} from '../../src/operations/deleteSessions';
import { mergeSessions } from '../../src/operations/mergeSessions';
import { runStartup } from '../../src/operations/runStartup';
import { deleteTag } from '../../src/operations/tagOperations';
import { listUnfinishedReels, writeReel } from '../../src/reels/store';
import { listSessions, readSessionOverview } from '../../src/sessions/store';
import { listTags } from '../../src/tags/store';
import { listAllVideos, writeVideo } from '../../src/videos/store';
import {
  createTestServices,
  reopenDatabase,
  type TestServices,
} from '../../test/createTestServices';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import { createReelFixture } from '../../test/fixtures/reel';
import { createVideoRefFixture } from '../../test/fixtures/videoRef';
import { readAllMarks } from '../../test/readDatabase';

type Operation = (
  services: TestServices,
  sessionIds: string[],
) => Promise<unknown>;

const deleteAndPurge: Operation = async (services, sessionIds) => {
  await deleteSessions(services, sessionIds);
  await purgeDeletedSessions(services);
};
const reassignTag: Operation = services =>
  deleteTag(services, { tagId: 'tag-goal', replacementTagId: 'tag-save' });

async function createInitialData(markCounts: number[]) {
  const { database, keyValueStore } = createTestServices();
  const sessionIds = await generateData(database, markCounts);
  await database.write(async transaction => {
    await writeVideo(
      transaction,
      createVideoRefFixture({ sessionId: sessionIds[0], createdAt: null }),
    );
    await writeReel(
      transaction,
      createReelFixture({ sessionId: sessionIds[0] }),
    );
  });
  return { entries: keyValueStore.getEntries(), sessionIds };
}

/** Everything that the user can see at the next launch, as text. */
async function readStateAfterRestart(
  previousServices: TestServices,
): Promise<string> {
  const services = reopenDatabase(previousServices);
  await runStartup(services);
  const reads = [
    listSessions,
    readSessionOverview,
    listTags,
    listAllVideos,
    listUnfinishedReels,
  ];
  const records = await Promise.all(
    reads.map(read => services.database.read<unknown>(read)),
  );
  return JSON.stringify([records, await readAllMarks(services)]);
}

/** Interrupts the operation before its first call and after each call that `isInterrupted` selects. */
async function collectOutcomes(
  operation: Operation,
  markCounts: number[],
  isInterrupted: (method: string) => boolean,
): Promise<Set<string>> {
  const { entries, sessionIds } = await createInitialData(markCounts);
  const completed = createTestServices({
    keyValueStore: new FakeKeyValueStore(entries),
  });
  const stateBefore = await readStateAfterRestart(completed);
  await operation(completed, sessionIds);
  const stateAfter = await readStateAfterRestart(completed);
  const outcomeByState = new Map([
    [stateBefore, 'before'],
    [stateAfter, 'after'],
  ]);

  const callCounts = completed.keyValueStore.calls.flatMap(
    ({ method }, index) => (isInterrupted(method) ? [index + 1] : []),
  );
  const outcomes = new Set<string>();
  for (const callCount of [0, ...callCounts]) {
    const services = createTestServices({
      keyValueStore: new FakeKeyValueStore(entries),
    });
    services.keyValueStore.interruptAfter(callCount);
    await operation(services, sessionIds).catch(() => undefined);
    const state = await readStateAfterRestart(services);
    outcomes.add(
      outcomeByState.get(state) ?? `partial after ${callCount} calls`,
    );
  }
  return outcomes;
}

describe.each<[string, Operation]>([
  ['a merge', mergeSessions],
  ['a session deletion', deleteAndPurge],
  ['a tag deletion', reassignTag],
])('%s leaves the data as before or as after', (_description, operation) => {
  const expectedOutcomes = new Set(['before', 'after']);

  it('when interrupted after each storage call', async () => {
    expect(await collectOutcomes(operation, [120, 60, 3], () => true)).toEqual(
      expectedOutcomes,
    );
  });

  it('with 1,000 sessions, when interrupted after each call that changes the store', async () => {
    const markCounts = new Array<number>(1000).fill(2);
    const isChange = (method: string): boolean =>
      method === 'setMany' || method === 'removeMany';
    expect(await collectOutcomes(operation, markCounts, isChange)).toEqual(
      expectedOutcomes,
    );
  });
});
