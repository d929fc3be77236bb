import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useOpenReel } from '../../hooks/useOpenReel';
import { useOpenReelDraft } from '../../hooks/useReels';
import { useRetryableWrite } from '../../hooks/useRetryableWrite';
import type { Reel } from '../../reels/model';
import { MAX_MARKS_PER_SESSION, type Mark } from '../../sessions/model';
import type { SessionSummary } from '../../sessions/store';
import { appendToSummary, EMPTY_MARK_SUMMARY } from '../../sessions/summary';
import type { Tag } from '../../tags/model';
import { spacing } from '../../theme';
import MarkSheet from './MarkSheet';
import RecordingPanel from './RecordingPanel';
import SessionHeader from './SessionHeader';
import SessionHeading from './SessionHeading';
import SessionReels from './SessionReels';
import TagFilter, { getTagMarkCount, type TagFilterValue } from './TagFilter';
import Timeline from './Timeline';

/** The scroll offset at which the session's name has left the screen. */
const HEADING_HEIGHT = 40;

interface SessionDetailProps {
  entry: SessionSummary;
  marks: Mark[];
  addedMarkId: string | undefined;
  tags: Tag[];
  reels: Reel[];
}

export default function SessionDetail({
  entry,
  marks,
  addedMarkId,
  tags,
  reels,
}: SessionDetailProps): ReactElement {
  const { t } = useTranslation();
  const { session, summary } = entry;
  const showSnackbar = useShowSnackbar();
  const openReel = useOpenReel();
  const openReelDraft = useOpenReelDraft();
  const makeReel = useRetryableWrite((sessionId: string) =>
    openReelDraft.mutateAsync(sessionId).then(openReel),
  );
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);
  const [editedMark, setEditedMark] = useState<Mark | 'new' | null>(null);
  const [filter, setFilter] = useState<TagFilterValue>(null);

  if (filter !== null && getTagMarkCount(summary, filter.tagId) === 0) {
    setFilter(null);
  }
  const visibleMarks = useMemo(
    () => (filter ? marks.filter(mark => mark.tagId === filter.tagId) : marks),
    [filter, marks],
  );
  const { ticks } = useMemo(
    () =>
      filter ? appendToSummary(EMPTY_MARK_SUMMARY, visibleMarks) : summary,
    [filter, summary, visibleMarks],
  );

  function handleAddMark(): void {
    if (summary.markCount >= MAX_MARKS_PER_SESSION) {
      showSnackbar({ text: t('sessionDetail.mark.limitReached') });
    } else {
      setEditedMark('new');
    }
  }

  return (
    <Screen
      header={<SessionHeader session={session} hasTitle={isHeadingHidden} />}
      footer={
        <ButtonRow>
          <Button
            label={t('sessionDetail.addMark')}
            icon="plus"
            variant="tonal"
            onPress={handleAddMark}
          />
          <Button
            label={t('sessionDetail.makeReel')}
            icon="clapperboard"
            isBusy={openReelDraft.isPending}
            onPress={() => makeReel(session.id)}
          />
        </ButtonRow>
      }
    >
      <Timeline
        entry={entry}
        marks={visibleMarks}
        addedMarkId={addedMarkId}
        tags={tags}
        onPressMark={setEditedMark}
        onScroll={offsetY => setIsHeadingHidden(offsetY > HEADING_HEIGHT)}
        header={
          <View style={styles.header}>
            <SessionHeading entry={entry} ticks={ticks} />
            {session.state === 'recording' && (
              <RecordingPanel session={session} />
            )}
            <SessionReels reels={reels} />
            {summary.markCount > 0 ? (
              <TagFilter
                summary={summary}
                tags={tags}
                filter={filter}
                onChange={setFilter}
              />
            ) : (
              <EmptyState
                icon="bookmark"
                title={t('sessionDetail.empty.title')}
                message={t(`sessionDetail.empty.${session.state}`)}
              />
            )}
          </View>
        }
      />
      {editedMark !== null && (
        <MarkSheet
          entry={entry}
          tags={tags}
          mark={editedMark === 'new' ? null : editedMark}
          defaultTagId={filter?.tagId ?? null}
          onClose={() => setEditedMark(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
