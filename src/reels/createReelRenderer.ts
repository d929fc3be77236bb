import { Emitter } from '../utils/Emitter';
import type { VideoLibrary } from '../videos/VideoLibrary';
import { buildRenderPlan } from './buildRenderPlan';
import { selectOutputClips } from './clipQueries';
import type { ReelRenderer, RenderProgress } from './ReelRenderer';
import type { RenderPlan } from './RenderPlan';
import { EncodeError, type VideoEncoder } from './VideoEncoder';

interface ReelRendererDependencies {
  videoEncoder: VideoEncoder;
  videoLibrary: Pick<VideoLibrary, 'getPlaybackUri'>;
  // Structural, because src/reels cannot import FileStore from src/services.
  fileStore: { createDirectory(path: string): Promise<void> };
}

export function createReelRenderer({
  videoEncoder,
  videoLibrary,
  fileStore,
}: ReelRendererDependencies): ReelRenderer {
  const progressEmitter = new Emitter<RenderProgress>();
  let isCancelled = false;

  async function encodeFile(plan: RenderPlan, path: string): Promise<void> {
    await fileStore.createDirectory(path.slice(0, path.lastIndexOf('/')));
    // The encoder ignores a cancellation that arrives between two files.
    if (isCancelled) {
      throw new EncodeError('cancelled', `Render cancelled before ${path}`);
    }
    const unsubscribe = videoEncoder.onProgress(fraction =>
      progressEmitter.emit({ path, fraction }),
    );
    try {
      await videoEncoder.encodePlan(plan, path);
    } finally {
      unsubscribe();
    }
  }

  return {
    async renderReel(clips, transitions, mode, options) {
      isCancelled = false;
      for (const { path, tagId } of options.outputs) {
        const plan = buildRenderPlan({
          clips: selectOutputClips(clips, mode, tagId),
          videos: options.videos,
          outputSettings: options.outputSettings,
          getSourceUri: assetUri => videoLibrary.getPlaybackUri(assetUri),
          transitions,
        });
        await encodeFile(plan, path);
        await options.onFileRendered(path);
      }
    },
    onProgress: progressEmitter.subscribe,
    cancelRender() {
      isCancelled = true;
      videoEncoder.cancelEncode();
    },
  };
}
