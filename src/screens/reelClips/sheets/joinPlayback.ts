import type { Clip } from '../../../reels/model';
import type { PreviewController } from '../preview/PreviewController';

/** The footage played on each side of a join, its transition included. */
const JOIN_MARGIN_MS = 1200;

/** Pauses shortly before the join that follows `clip`, so that both players are ready for it. */
export function cueJoin(controller: PreviewController, clip: Clip): void {
  controller.pause();
  controller.seekToPosition({
    markId: clip.markId,
    positionMs: clip.outMs - JOIN_MARGIN_MS,
  });
}

export function playJoin(
  controller: PreviewController,
  clip: Clip,
  nextClip: Clip,
): void {
  cueJoin(controller, clip);
  controller.play({
    markId: nextClip.markId,
    positionMs: nextClip.inMs + JOIN_MARGIN_MS,
  });
}
