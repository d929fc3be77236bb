import { PlaybackController } from '../../src/components/scrubPlayer/PlaybackController';
import { SEEK_TIMEOUT_MS } from '../../src/utils/SeekQueue';
import { FakeClock } from '../../test/fakes/FakeClock';

const DURATION_MS = 90 * 60_000;

function createLoadedController() {
  const clock = new FakeClock();
  const controller = new PlaybackController('match.mp4', DURATION_MS, clock);
  const seekPlayer = jest.fn<void, [number]>();
  controller.attachPlayer(seekPlayer);
  return { clock, controller, seekPlayer };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('seeks to the playhead once the player has loaded', () => {
  const controller = new PlaybackController(
    'match.mp4',
    DURATION_MS,
    new FakeClock(),
  );
  const seekPlayer = jest.fn();
  controller.showFrame(20_000);
  controller.attachPlayer(seekPlayer);
  expect(seekPlayer.mock.calls).toEqual([[20_000]]);
});

it('sends only the latest position after the seek in flight', () => {
  const { controller, seekPlayer } = createLoadedController();
  [1000, 2000, 3000].forEach(positionMs => controller.showFrame(positionMs));
  controller.handleSeek();
  expect(seekPlayer.mock.calls).toEqual([[1000], [3000]]);
});

it('sends the next seek after a timeout when onSeek never comes', () => {
  const { controller, seekPlayer } = createLoadedController();
  controller.showFrame(1000);
  controller.showFrame(2000);
  jest.advanceTimersByTime(SEEK_TIMEOUT_MS);
  expect(seekPlayer).toHaveBeenLastCalledWith(2000);
});

it('clamps the playhead to the video', () => {
  const { controller } = createLoadedController();
  controller.showFrame(DURATION_MS + 5000);
  expect(controller.getState().positionMs).toBe(DURATION_MS);
});

it('ignores progress from before a seek', () => {
  const { controller } = createLoadedController();
  controller.playRange(15_000, 23_000);
  controller.handleProgress(50);
  expect(controller.getState().positionMs).toBe(15_000);
});

it('returns to the earlier frame at the end of a range', () => {
  const { controller } = createLoadedController();
  controller.showFrame(20_000);
  controller.handleSeek();
  controller.playRange(15_000, 23_000);
  controller.handleSeek();
  controller.handleProgress(23_010);
  expect(controller.getState()).toMatchObject({
    positionMs: 20_000,
    isPlaying: false,
  });
});

it('extrapolates from the last progress event at the playback rate', () => {
  const { clock, controller } = createLoadedController();
  controller.setRate(2);
  controller.play();
  controller.handleProgress(10_000);
  clock.advanceTime(40);
  expect(controller.getCurrentPositionMs()).toBe(10_080);
});

it('sends no seek for the frame that the player already shows', () => {
  const { controller, seekPlayer } = createLoadedController();
  controller.showFrame(1000);
  controller.handleSeek();
  controller.showFrame(1000);
  controller.showFrame(2000);
  expect(seekPlayer.mock.calls).toEqual([[1000], [2000]]);
});

it('seeks to the same position again after playback', () => {
  const { controller, seekPlayer } = createLoadedController();
  controller.showFrame(1000);
  controller.handleSeek();
  controller.play();
  controller.showFrame(1000);
  expect(seekPlayer.mock.calls).toEqual([[1000], [1000]]);
});

it('follows playback from the first frame without waiting for a seek', () => {
  const controller = new PlaybackController(
    'match.mp4',
    DURATION_MS,
    new FakeClock(),
  );
  controller.attachPlayer(jest.fn());
  controller.play();
  controller.handleProgress(500);
  expect(controller.getState().positionMs).toBe(500);
});
