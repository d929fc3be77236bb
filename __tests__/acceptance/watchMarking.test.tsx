import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createSimulatedWatch,
  type SimulatedWatch,
} from '../../dev/watch/createSimulatedWatch';
import type { WatchHaptic } from '../../dev/watch/WatchState';
import { pressButton } from '../../test/controls';
import { createTestServices } from '../../test/createTestServices';
import { FakeClock } from '../../test/fakes/FakeClock';
import { SequentialIdGenerator } from '../../test/fakes/SequentialIdGenerator';
import { renderApp } from '../../test/renderApp';
import { getTimelineLabels } from '../../test/sessionScreens';

let clock: FakeClock;
let watch: SimulatedWatch;

beforeEach(async () => {
  clock = new FakeClock();
  const idGenerator = new SequentialIdGenerator();
  watch = createSimulatedWatch({ clock, idGenerator });
  await renderApp(
    createTestServices({ watchLink: watch.link, clock, idGenerator }),
  );
  await act(() => watch.controller.startSession());
  await pressButton(/Recording on your watch/);
});

afterEach(() => watch.dispose());

async function tapWatchMark(tapCount: number): Promise<void> {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    clock.advanceTime(1000);
    await act(() => watch.controller.recordMark());
  }
}

it('check 2: three taps on the watch play three haptics and show three marks within 5 s', async () => {
  const haptics: WatchHaptic[] = [];
  watch.onHaptic(haptic => haptics.push(haptic));

  await tapWatchMark(3);

  expect(haptics).toEqual(['mark', 'mark', 'mark']);
  await waitFor(() => expect(getTimelineLabels()).toHaveLength(3), {
    timeout: 5000,
  });
});

it('check 3: marks tapped while the phone is unreachable arrive once each', async () => {
  await act(() => watch.link.setStatus('unreachable'));
  await tapWatchMark(2);
  expect(watch.getState().pendingMarkCount).toBe(2);
  expect(await screen.findByText('No marks yet')).toBeOnTheScreen();

  watch.link.scriptFaults('toPhone', [{ type: 'duplicate' }]);
  await act(() => watch.link.setStatus('connected'));

  await waitFor(() => expect(watch.getState().pendingMarkCount).toBe(0));
  await waitFor(() =>
    expect(getTimelineLabels()).toEqual([
      '00:01.0, Untagged',
      '00:02.0, Untagged',
    ]),
  );
});
