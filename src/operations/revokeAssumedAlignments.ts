import { isReelEditable, setReelStep } from '../reels/edits';
import { listReels, writeReel } from '../reels/store';
import type { Transaction } from '../storage/Transaction';
import { listVideos, writeVideo } from '../videos/store';

/**
 * Call it when a session gains marks that were not made on its videos. Each video whose
 * alignment was assumed then needs a check, and an editable reel with one resumes at that check.
 */
export async function revokeAssumedAlignments(
  transaction: Transaction,
  sessionId: string,
): Promise<void> {
  const videos = await listVideos(transaction, sessionId);
  const assumedVideos = videos.filter(video => video.isAlignmentAssumed);
  if (assumedVideos.length === 0) {
    return;
  }
  for (const video of assumedVideos) {
    await writeVideo(transaction, {
      ...video,
      alignmentState: 'unconfirmed',
      isAlignmentAssumed: false,
    });
  }
  for (const reel of await listReels(transaction, sessionId)) {
    const hasAssumedVideo = assumedVideos.some(video =>
      reel.videoRefIds.includes(video.id),
    );
    if (isReelEditable(reel) && hasAssumedVideo && reel.step > 3) {
      await writeReel(transaction, setReelStep(reel, 3));
    }
  }
}
