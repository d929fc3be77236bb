import {
  MarkRecorder,
  type TapResult,
} from '../../src/operations/MarkRecorder';
import { startPhoneSession } from '../../src/operations/sessionOperations';
import { updateSettings } from '../../src/settings/store';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createMarkSeries } from '../../test/fixtures/records';
import { readAllSessions, readSessionMarks } from '../../test/readDatabase';
import { seedSession } from '../../test/seedSession';

let services: TestServices;
let recorder: MarkRecorder;
let sessionId: string;

beforeEach(async () => {
  services = createTestServices();
  recorder = new MarkRecorder(services);
  sessionId = (await startPhoneSession(services)).id;
});

function tapAfter(delayMs: number): Promise<TapResult> {
  services.clock.advanceTime(delayMs);
  return recorder.recordTap(sessionId, null);
}

async function readOffsetsMs(): Promise<number[]> {
  const marks = await readSessionMarks(services, sessionId);
  return marks.map(mark => mark.offsetMs);
}

describe('the 300 ms rule', () => {
  it('ignores a tap 299 ms later and accepts one 300 ms after the accepted tap', async () => {
    await Promise.all([tapAfter(1000), tapAfter(299), tapAfter(1)]);
    expect(await readOffsetsMs()).toEqual([1000, 1300]);
  });

  it('plays no haptic for an ignored tap', async () => {
    await Promise.all([tapAfter(1000), tapAfter(200)]);
    expect(services.haptics.playHaptic.mock.calls).toEqual([['mark']]);
  });

  it('is not affected by a change of the wall clock', async () => {
    await tapAfter(5000);
    services.clock.setWallTime(services.clock.getTimeMs() - 2000);
    expect((await tapAfter(300)).status).toBe('stored');
  });
});

describe('recordTap', () => {
  it('takes the time of the call, not of the write', async () => {
    const tap = tapAfter(1000);
    services.clock.advanceTime(5000);
    await tap;
    expect(await readOffsetsMs()).toEqual([1000]);
  });

  it('plays no haptic when the setting is off', async () => {
    await services.database.write(transaction =>
      updateSettings(transaction, { haptics: false }),
    );
    await tapAfter(1000);
    expect(services.haptics.playHaptic).not.toHaveBeenCalled();
  });

  it('refuses mark 2,001 with a distinct haptic', async () => {
    await seedSession(services, createMarkSeries(2000));
    const result = await recorder.recordTap('session-1', null);
    expect(result).toEqual({ status: 'refused', reason: 'markLimitReached' });
    expect(services.haptics.playHaptic.mock.calls).toEqual([['refusal']]);
  });
});

describe('endSession', () => {
  it('rejects when a tap that was still being written fails', async () => {
    services.keyValueStore.failNextCall('setMany');
    void recorder.recordTap(sessionId, null);
    await expect(recorder.endSession(sessionId)).rejects.toThrow(
      'could not be stored',
    );
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    services.keyValueStore.failNextCall('setMany');
    await tapAfter(1000);
    services.clock.advanceTime(4000);
  });

  it('counts the tap as failed and does not confirm it', () => {
    expect(recorder.getFailedTapCount()).toBe(1);
    expect(services.haptics.playHaptic.mock.calls).toEqual([['refusal']]);
  });

  it('stores the tap once with its original time, however often it is retried', async () => {
    await Promise.all([recorder.retryFailedTaps(), recorder.retryFailedTaps()]);
    expect(await readOffsetsMs()).toEqual([1000]);
  });

  it('stores the tap along with the next one', async () => {
    await tapAfter(0);
    expect(await readOffsetsMs()).toEqual([1000, 5000]);
  });

  it('stores the tap before ending the session', async () => {
    await recorder.endSession(sessionId);
    expect(await readOffsetsMs()).toEqual([1000]);
  });

  it('keeps the session recording while the tap cannot be stored', async () => {
    services.keyValueStore.failNextCall('setMany');
    await expect(recorder.endSession(sessionId)).rejects.toThrow(
      'could not be stored',
    );
    expect(await readAllSessions(services)).toMatchObject([
      { state: 'recording' },
    ]);
  });
});
