import { SEEK_TIMEOUT_MS, SeekQueue } from '../../src/utils/SeekQueue';

function createQueue() {
  const seekPlayer = jest.fn<void, [number]>();
  const onIdle = jest.fn();
  return { queue: new SeekQueue(seekPlayer, onIdle), seekPlayer, onIdle };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SeekQueue', () => {
  it('seeks only the latest of the targets requested during a seek', () => {
    const { queue, seekPlayer } = createQueue();
    [1000, 2000, 3000].forEach(positionMs => queue.requestSeek(positionMs));
    queue.completeSeek();
    expect(seekPlayer.mock.calls).toEqual([[1000], [3000]]);
  });

  it('does not repeat the seek in flight', () => {
    const { queue, seekPlayer } = createQueue();
    [1000, 2000, 1000].forEach(positionMs => queue.requestSeek(positionMs));
    queue.completeSeek();
    expect(seekPlayer.mock.calls).toEqual([[1000]]);
  });

  it('becomes idle after the timeout when the player reports nothing', () => {
    const { queue, onIdle } = createQueue();
    queue.requestSeek(1000);
    jest.advanceTimersByTime(SEEK_TIMEOUT_MS);
    expect(onIdle).toHaveBeenCalledTimes(1);
  });

  it('ignores a completion that is reported inside the seek call', () => {
    const { queue, seekPlayer } = createQueue();
    seekPlayer.mockImplementation(() => queue.completeSeek());
    queue.requestSeek(1000);
    expect(queue.isSeeking).toBe(true);
  });

  it('drops the pending target when cancelled', () => {
    const { queue, seekPlayer } = createQueue();
    [1000, 2000].forEach(positionMs => queue.requestSeek(positionMs));
    queue.cancelSeeks();
    jest.advanceTimersByTime(SEEK_TIMEOUT_MS);
    expect(seekPlayer.mock.calls).toEqual([[1000]]);
  });
});
