import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import ColorDot from '../../components/ColorDot';
import Icon from '../../components/Icon';
import TextEditSheet from '../../components/TextEditSheet';
import {
  useFailedTapCount,
  useMarkRecorder,
} from '../../hooks/useMarkRecorder';
import { useDeleteMark, useUpdateMark } from '../../hooks/useMarks';
import { useRetryableWrite } from '../../hooks/useRetryableWrite';
import { useSession } from '../../hooks/useSessions';
import {
  MAX_MARKS_PER_SESSION,
  MAX_NOTE_LENGTH,
  type Mark,
} from '../../sessions/model';
import { EMPTY_MARK_SUMMARY } from '../../sessions/summary';
import type { Tag } from '../../tags/model';
import { useTheme } from '../../theme';
import type { Emitter } from '../../utils/Emitter';
import { formatPreciseOffset } from '../../utils/formatOffset';
import FeedbackBar from './FeedbackBar';
import FeedbackHint from './FeedbackHint';

interface TapFeedbackProps {
  sessionId: string;
  tags: Tag[];
  markEmitter: Emitter<Mark>;
}

/** Confirms the latest mark, with Undo and Add note, or says why taps are not stored. */
export default function TapFeedback({
  sessionId,
  tags,
  markEmitter,
}: TapFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const recorder = useMarkRecorder();
  const failedTapCount = useFailedTapCount();
  const { markCount, lastOffsetMs } =
    useSession(sessionId).data?.summary ?? EMPTY_MARK_SUMMARY;
  const deleteMark = useDeleteMark();
  const updateMark = useUpdateMark().mutateAsync;
  const [lastMark, setLastMark] = useState<Mark | null>(null);
  const [editedMark, setEditedMark] = useState<Mark | null>(null);

  useEffect(
    () =>
      markEmitter.subscribe(mark => {
        setLastMark(mark);
        AccessibilityInfo.announceForAccessibility(
          t('marking.markedAnnouncement', {
            offset: formatPreciseOffset(mark.offsetMs),
          }),
        );
      }),
    [markEmitter, t],
  );

  /** Does nothing when a later tap has replaced the mark during a write. */
  function replaceLastMark(markId: string, replacement: Mark | null): void {
    setLastMark(mark => (mark?.id === markId ? replacement : mark));
  }

  const undoMark = useRetryableWrite(async (markId: string) => {
    await deleteMark.mutateAsync({ sessionId, markId });
    replaceLastMark(markId, null);
  });

  async function saveNote(mark: Mark, note: string): Promise<void> {
    await updateMark({ sessionId, markId: mark.id, changes: { note } });
    replaceLastMark(mark.id, { ...mark, note: note.trim() });
  }

  async function retryFailedTaps(): Promise<void> {
    const result = (await recorder.retryFailedTaps()).at(-1);
    if (result?.status === 'stored') {
      markEmitter.emit(result.mark);
    }
  }

  function renderFeedback(): ReactElement {
    if (failedTapCount > 0) {
      return (
        <FeedbackBar
          leading={<Icon name="error" size={20} color="error" />}
          title={t('marking.failed', { count: failedTapCount })}
          detail={t('marking.failedHint')}
          actions={[
            { label: t('common.retry'), onPress: () => void retryFailedTaps() },
          ]}
          isAlert
        />
      );
    }
    if (markCount >= MAX_MARKS_PER_SESSION) {
      return (
        <FeedbackBar
          leading={<Icon name="alert" size={20} color="error" />}
          title={t('marking.limitReached', { limit: MAX_MARKS_PER_SESSION })}
          detail={t('marking.limitHint')}
          isAlert
        />
      );
    }
    if (lastMark) {
      const tag = tags.find(({ id }) => id === lastMark.tagId);
      return (
        <FeedbackBar
          leading={
            <ColorDot colorHex={tag?.colorHex ?? colors.mark} size={12} />
          }
          title={tag?.name ?? t('marking.marked')}
          detail={formatPreciseOffset(lastMark.offsetMs)}
          actions={[
            {
              label: t('common.undo'),
              onPress() {
                if (!deleteMark.isPending) {
                  undoMark(lastMark.id);
                }
              },
            },
            {
              label: t(lastMark.note ? 'marking.editNote' : 'marking.addNote'),
              onPress: () => setEditedMark(lastMark),
            },
          ]}
        />
      );
    }
    return (
      <FeedbackHint
        text={
          lastOffsetMs === null
            ? t('marking.firstMarkHint')
            : t('marking.lastMark', {
                offset: formatPreciseOffset(lastOffsetMs),
              })
        }
      />
    );
  }

  return (
    <>
      {renderFeedback()}
      {editedMark && (
        <TextEditSheet
          title={t('marking.noteTitle', {
            offset: formatPreciseOffset(editedMark.offsetMs),
          })}
          label={t('sessionDetail.mark.note')}
          placeholder={t('sessionDetail.mark.notePlaceholder')}
          initialText={editedMark.note}
          maxLength={MAX_NOTE_LENGTH}
          isMultiline
          saveText={note => saveNote(editedMark, note)}
          onClose={() => setEditedMark(null)}
        />
      )}
    </>
  );
}
