import { createReelRenderer } from '../../src/reels/createReelRenderer';
import { deriveClipsByTag } from '../../src/reels/deriveClips';
import type { ReelRenderer } from '../../src/reels/ReelRenderer';
import type { RenderPlan } from '../../src/reels/RenderPlan';
import { TRANSITIONS } from '../../src/reels/transitions';
import { Emitter } from '../../src/utils/Emitter';
import { FakeFileStore } from '../../test/fakes/FakeFileStore';
import { FakeVideoLibrary } from '../../test/fakes/FakeVideoLibrary';
import {
  createMarkFixture,
  createTagFixture,
} from '../../test/fixtures/records';
import { createReelSourceFixture } from '../../test/fixtures/reelSource';

const source = createReelSourceFixture({
  marks: [
    createMarkFixture({ offsetMs: 20_000, tagId: 'tag-goal' }),
    createMarkFixture({ offsetMs: 50_000 }),
  ],
  tags: [createTagFixture()],
});

let renderer: ReelRenderer;
let plansByPath: Record<string, RenderPlan>;
const cancelEncode = jest.fn();

beforeEach(() => {
  const progressEmitter = new Emitter<number>();
  plansByPath = {};
  cancelEncode.mockClear();
  renderer = createReelRenderer({
    videoEncoder: {
      encodePlan(plan, outputPath) {
        plansByPath[outputPath] = plan;
        progressEmitter.emit(0.5);
        return Promise.resolve();
      },
      onProgress: progressEmitter.subscribe,
      cancelEncode,
    },
    videoLibrary: new FakeVideoLibrary(),
    fileStore: new FakeFileStore(),
  });
});

function renderByCategory(onFileRendered = (): void => {}): Promise<void> {
  const clips = deriveClipsByTag(source).flat();
  return renderer.renderReel(clips, TRANSITIONS, 'byCategory', {
    videos: source.videos,
    outputSettings: source.reel,
    outputs: [
      { path: 'reels/goal.mp4', tagId: 'tag-goal' },
      { path: 'reels/untagged.mp4', tagId: null },
    ],
    onFileRendered: () => Promise.resolve(onFileRendered()),
  });
}

it("encodes each tag's clips from their playback URIs", async () => {
  await renderByCategory();
  const sourceUri = 'file:///videos/match.mp4';
  expect(plansByPath).toMatchObject({
    'reels/goal.mp4': { clips: [{ sourceUri, sourceStartMs: 15_000 }] },
    'reels/untagged.mp4': { clips: [{ sourceUri, sourceStartMs: 45_000 }] },
  });
});

it('reports progress with the path of the file', async () => {
  const listener = jest.fn();
  renderer.onProgress(listener);
  await renderByCategory();
  expect(listener.mock.calls).toEqual([
    [{ path: 'reels/goal.mp4', fraction: 0.5 }],
    [{ path: 'reels/untagged.mp4', fraction: 0.5 }],
  ]);
});

it('passes a cancellation to the encoder', () => {
  renderer.cancelRender();
  expect(cancelEncode).toHaveBeenCalledTimes(1);
});

it('stops when cancelled between two files', async () => {
  await expect(
    renderByCategory(() => renderer.cancelRender()),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(Object.keys(plansByPath)).toEqual(['reels/goal.mp4']);
});

it('ignores a cancellation from before the render', async () => {
  renderer.cancelRender();
  await expect(renderByCategory()).resolves.toBeUndefined();
});
