import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import {
  addMark,
  deleteMark,
  type MarkDraft,
} from '../operations/markOperations';
import type { HapticPattern } from '../services/Haptics';
import {
  MAX_MARKS_PER_SESSION,
  MIN_TAP_INTERVAL_MS,
  SessionError,
  type Mark,
  type Session,
} from '../sessions/model';
import { computeVideoOffsetMs } from '../videos/coverage';
import type { VideoRef } from '../videos/model';
import { useRetryableWrite } from './useRetryableWrite';
import { useSettings } from './useSettings';
import { useShowWriteError } from './useShowWriteError';

/** Returns a function that marks a position in `video`. After a failed write, Retry keeps that position. */
export function useVideoMarker(
  session: Session,
  video: VideoRef,
  onStored: (mark: Mark) => void,
): (positionMs: number, tagId: string | null) => void {
  const { t } = useTranslation();
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  const showWriteError = useShowWriteError();
  const isHapticsEnabled = useSettings().data?.haptics ?? false;
  const lastAcceptedTapMsRef = useRef(-Infinity);
  const failedDraftsRef = useRef<MarkDraft[]>([]);

  function playHaptic(pattern: HapticPattern): void {
    if (isHapticsEnabled) {
      services.haptics.playHaptic(pattern);
    }
  }

  function storeDraft(draft: MarkDraft): void {
    addMark(services, draft).then(
      mark => {
        playHaptic('mark');
        onStored(mark);
      },
      (error: unknown) => {
        playHaptic('refusal');
        if (
          error instanceof SessionError &&
          error.code === 'markLimitReached'
        ) {
          const count = MAX_MARKS_PER_SESSION;
          showSnackbar({ text: t('videoMarking.limitReached', { count }) });
        } else {
          failedDraftsRef.current.push(draft);
          showWriteError(retryFailedDrafts);
        }
      },
    );
  }

  function retryFailedDrafts(): void {
    failedDraftsRef.current.splice(0).forEach(storeDraft);
  }

  function markPosition(positionMs: number, tagId: string | null): void {
    const tapMs = services.clock.getMonotonicTimeMs();
    if (tapMs - lastAcceptedTapMsRef.current >= MIN_TAP_INTERVAL_MS) {
      lastAcceptedTapMsRef.current = tapMs;
      const offsetMs = computeVideoOffsetMs(video, session) + positionMs;
      storeDraft({
        sessionId: session.id,
        offsetMs,
        tagId,
        note: '',
        videoRefId: video.id,
      });
    }
  }

  return markPosition;
}

/** Returns a function that deletes a mark, and offers Retry after a failed write. */
export function useUndoMark(): (mark: Mark) => void {
  const services = useServices();
  return useRetryableWrite(({ sessionId, id }: Mark) =>
    deleteMark(services, { sessionId, markId: id }).catch((error: unknown) => {
      // A SessionError means that the mark is already gone.
      if (!(error instanceof SessionError)) {
        throw error;
      }
    }),
  );
}
