import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ReadError from '../components/ReadError';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import Skeleton from '../components/Skeleton';
import { useTimelineMarks } from '../hooks/useMarks';
import { usePauseWhileCovered } from '../hooks/usePauseWhileCovered';
import { useSessionReels } from '../hooks/useReels';
import { useSession } from '../hooks/useSessions';
import { useTags } from '../hooks/useTags';
import type { ScreenProps } from '../navigation/types';
import { spacing } from '../theme';
import SessionDetail from './sessionDetail/SessionDetail';
import { useAddedMarkId } from './sessionDetail/useAddedMarkId';

/** The name, the tick strip, the filter and the first marks. */
const SKELETON_HEIGHTS = [60, 84, 48, 44, 44, 44];

export default function SessionDetailScreen({
  navigation,
  route: {
    params: { sessionId },
  },
}: ScreenProps<'SessionDetail'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const entry = useSession(sessionId);
  const marks = useTimelineMarks(sessionId);
  const addedMarkId = useAddedMarkId(
    marks.isPlaceholderData ? undefined : marks.data,
  );
  const tags = useTags();
  const reels = useSessionReels(sessionId, usePauseWhileCovered());
  const failedQueries = [entry, marks, tags, reels].filter(
    query => query.isError,
  );

  function renderFallback(): ReactElement {
    if (failedQueries.length > 0) {
      return (
        <ReadError
          onRetry={() => failedQueries.map(query => query.refetch())}
        />
      );
    }
    // A session that is deleted from this screen is null while the screen slides away.
    if (entry.data === null && isFocused) {
      return (
        <EmptyState
          icon="listVideo"
          title={t('sessionDetail.missing.title')}
          message={t('sessionDetail.missing.message')}
        >
          <Button
            label={t('sessionDetail.missing.action')}
            variant="tonal"
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      );
    }
    return (
      <View style={styles.skeleton}>
        <Skeleton heights={SKELETON_HEIGHTS} />
      </View>
    );
  }

  return failedQueries.length === 0 &&
    entry.data &&
    marks.data &&
    tags.data &&
    reels.data ? (
    <SessionDetail
      key={sessionId}
      entry={entry.data}
      marks={marks.data}
      addedMarkId={addedMarkId}
      tags={tags.data}
      reels={reels.data}
    />
  ) : (
    <Screen header={<ScreenHeader />}>{renderFallback()}</Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.md },
});
