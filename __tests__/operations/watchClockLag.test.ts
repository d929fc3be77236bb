import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { deleteAllData } from '../../src/operations/deleteAllData';
import { ingestWatchMessages } from '../../src/operations/ingestWatchMessages';
import type { WatchMessage } from '../../src/watch/protocol';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { DELETIONS } from '../../test/fixtures/deletions';
import { SESSION_STARTED_AT } from '../../test/fixtures/records';
import { createMarkMessage } from '../../test/fixtures/watchMessages';
import { readAllMarks } from '../../test/readDatabase';
import { seedSession } from '../../test/seedSession';

let services: TestServices;
beforeEach(async () => {
  services = createTestServices();
  await seedSession(services);
});

/** Advances the time by 10 s, and returns a mark tapped then on a watch that is `lagMs` behind. */
function tapWatch(lagMs: number): WatchMessage {
  services.clock.advanceTime(10_000);
  const watchTimeMs = services.clock.getTimeMs() - lagMs;
  return createMarkMessage(watchTimeMs - Date.parse(SESSION_STARTED_AT));
}

async function deliverMessage(message: WatchMessage): Promise<void> {
  await ingestWatchMessages(services, [message]);
}

async function countMarks(): Promise<number> {
  return (await readAllMarks(services)).length;
}

describe.each(DELETIONS)(
  'a mark that arrives after %s',
  (_description, runDeletion) => {
    describe.each([3 * millisecondsInMinute, millisecondsInDay])(
      'from a watch that was measured as %i ms behind',
      lagMs => {
        beforeEach(async () => {
          await deliverMessage(tapWatch(lagMs));
          await deliverMessage(tapWatch(lagMs));
        });

        it('is kept when it was tapped after the deletion', async () => {
          await runDeletion(services);
          await deliverMessage(tapWatch(lagMs));
          expect(await countMarks()).toBe(1);
        });

        it('is discarded when it was tapped before the deletion', async () => {
          const message = tapWatch(lagMs);
          services.clock.advanceTime(1000);
          await runDeletion(services);
          await deliverMessage(message);
          expect(await countMarks()).toBe(0);
        });
      },
    );

    it('is kept when an unmeasured watch is up to 5 minutes behind', async () => {
      await runDeletion(services);
      await deliverMessage(tapWatch(5 * millisecondsInMinute));
      expect(await countMarks()).toBe(1);
    });

    it('is kept when it is the second message that shows a lag of a day', async () => {
      await deliverMessage(tapWatch(millisecondsInDay));
      await runDeletion(services);
      await deliverMessage(tapWatch(millisecondsInDay));
      expect(await countMarks()).toBe(1);
    });

    it('is discarded when it is part of a backlog from a day ago', async () => {
      const backlog = [tapWatch(0), tapWatch(0), tapWatch(0)];
      services.clock.advanceTime(millisecondsInDay);
      await runDeletion(services);
      for (const message of backlog) {
        services.clock.advanceTime(2000);
        await deliverMessage(message);
      }
      expect(await countMarks()).toBe(0);
    });

    it('is discarded when only the message before it was delayed', async () => {
      await deliverMessage(tapWatch(0));
      const [delayedMessage, message] = [tapWatch(0), tapWatch(0)];
      services.clock.advanceTime(millisecondsInMinute);
      await deliverMessage(delayedMessage);
      await runDeletion(services);
      await deliverMessage(message);
      expect(await countMarks()).toBe(0);
    });

    it("is kept when the phone's clock has been set back since", async () => {
      const nowMs = services.clock.getTimeMs();
      services.clock.setWallTime(nowMs + millisecondsInDay);
      await runDeletion(services);
      services.clock.setWallTime(nowMs);
      await deliverMessage(tapWatch(0));
      expect(await countMarks()).toBe(1);
    });
  },
);

describe('a deletion of all data', () => {
  it('keeps the measured lag for the next deletion', async () => {
    await deliverMessage(tapWatch(millisecondsInDay));
    await deliverMessage(tapWatch(millisecondsInDay));
    await deleteAllData(services);
    await deleteAllData(services);
    await deliverMessage(tapWatch(millisecondsInDay));
    expect(await countMarks()).toBe(1);
  });

  it('discards only the first message of an unmeasured watch that is a day behind', async () => {
    await deleteAllData(services);
    await deliverMessage(tapWatch(millisecondsInDay));
    await deliverMessage(tapWatch(millisecondsInDay));
    await deliverMessage(tapWatch(millisecondsInDay));
    expect(await countMarks()).toBe(2);
  });
});
