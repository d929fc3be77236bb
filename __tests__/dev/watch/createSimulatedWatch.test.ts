import fc from 'fast-check';
import { createSimulatedWatch } from '../../../dev/watch/createSimulatedWatch';
import type { TransferFault } from '../../../dev/watch/SimulatedWatchLink';
import { watchMessageSchema } from '../../../src/watch/protocol';
import { WATCH_STATUSES } from '../../../src/watch/WatchLink';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { SequentialIdGenerator } from '../../../test/fakes/SequentialIdGenerator';

/** A watch with a running session, and a phone that acknowledges every message. */
async function createRunningWatch() {
  const clock = new FakeClock();
  const watch = createSimulatedWatch({
    clock,
    idGenerator: new SequentialIdGenerator(),
  });
  const receivedMarkIds: string[] = [];
  watch.link.onMessage(rawMessages => {
    const messages = rawMessages.map(message =>
      watchMessageSchema.parse(message),
    );
    receivedMarkIds.push(
      ...messages.flatMap(message =>
        message.type === 'mark' ? message.markId : [],
      ),
    );
    void watch.link.sendMessage({
      version: 1,
      type: 'ack',
      messageIds: messages.map(message => message.messageId),
    });
  });
  watch.controller.startSession();
  await jest.advanceTimersByTimeAsync(0);

  const recordMark = async (): Promise<void> => {
    clock.advanceTime(1000);
    watch.controller.recordMark();
    await jest.advanceTimersByTimeAsync(0);
  };
  return { watch, receivedMarkIds, recordMark };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delivers a mark and clears it once acknowledged', async () => {
  const { watch, receivedMarkIds, recordMark } = await createRunningWatch();

  await recordMark();

  expect(receivedMarkIds).toEqual(['id-3']);
  expect(watch.getState().pendingMarkCount).toBe(0);
});

it.each(WATCH_STATUSES.filter(status => status !== 'connected'))(
  'keeps a mark pending while the status is %s',
  async status => {
    const { watch, receivedMarkIds, recordMark } = await createRunningWatch();
    watch.link.setStatus(status);

    await recordMark();

    expect(receivedMarkIds).toEqual([]);
    expect(watch.getState().pendingMarkCount).toBe(1);
  },
);

it('delivers pending marks at once on reconnect', async () => {
  const { watch, receivedMarkIds, recordMark } = await createRunningWatch();
  watch.link.setStatus('unreachable');
  await recordMark();
  await recordMark();

  watch.link.setStatus('connected');
  await jest.advanceTimersByTimeAsync(0);

  expect(receivedMarkIds).toEqual(['id-3', 'id-4']);
});

it('delivers a duplicated transfer twice', async () => {
  const { watch, receivedMarkIds, recordMark } = await createRunningWatch();
  watch.link.scriptFaults('toPhone', [{ type: 'duplicate' }]);

  await recordMark();

  expect(receivedMarkIds).toEqual(['id-3', 'id-3']);
});

it('delivers a delayed transfer after a later one', async () => {
  const { watch, receivedMarkIds, recordMark } = await createRunningWatch();
  watch.link.scriptFaults('toPhone', [{ type: 'delay', delayMs: 500 }]);

  await recordMark();
  await recordMark();
  await jest.advanceTimersByTimeAsync(500);

  expect(receivedMarkIds).toEqual(['id-4', 'id-3']);
});

it('resends a mark whose acknowledgement was dropped', async () => {
  const { watch, receivedMarkIds, recordMark } = await createRunningWatch();
  watch.link.scriptFaults('toWatch', [{ type: 'drop' }]);

  await recordMark();
  await jest.advanceTimersByTimeAsync(2000);

  expect(receivedMarkIds).toEqual(['id-3', 'id-3']);
});

it('cancels the resend timer on dispose', async () => {
  const { watch, recordMark } = await createRunningWatch();
  watch.link.setStatus('unreachable');
  await recordMark();

  watch.dispose();

  expect(jest.getTimerCount()).toBe(0);
});

it('delivers every mark under any sequence of faults', async () => {
  const faults = fc.array(
    fc.constantFrom<TransferFault>(
      { type: 'drop' },
      { type: 'duplicate' },
      { type: 'delay', delayMs: 7000 },
    ),
  );
  await fc.assert(
    fc.asyncProperty(faults, faults, async (faultsToPhone, faultsToWatch) => {
      const { watch, receivedMarkIds, recordMark } = await createRunningWatch();
      watch.link.scriptFaults('toPhone', faultsToPhone);
      watch.link.scriptFaults('toWatch', faultsToWatch);

      await recordMark();
      await recordMark();
      await recordMark();
      await jest.runAllTimersAsync();

      expect(new Set(receivedMarkIds)).toEqual(
        new Set(['id-3', 'id-4', 'id-5']),
      );
      expect(watch.getState().pendingMarkCount).toBe(0);
    }),
    { numRuns: 30 },
  );
});
