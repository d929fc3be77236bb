import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReadError from '../components/ReadError';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import Skeleton from '../components/Skeleton';
import { useSessionOverview } from '../hooks/useSessions';
import { useTags } from '../hooks/useTags';
import type { ScreenProps } from '../navigation/types';
import type { Session } from '../sessions/model';
import { spacing } from '../theme';
import IdleView from './marking/IdleView';
import RecordingView from './marking/RecordingView';

/** The timer, the Mark button and the tags. */
const SKELETON_HEIGHTS = [140, 160, 160];

export default function MarkingScreen({
  navigation,
}: ScreenProps<'Marking'>): ReactElement {
  const { t } = useTranslation();
  const overview = useSessionOverview();
  const tags = useTags();
  const recordingSession = overview.data?.recordingSessions.find(
    ({ session }) => session.source === 'phone',
  )?.session;

  // Kept after the session ends, so that the idle view does not show while the screen leaves.
  // It also stays the same object from tap to tap, which spares RecordingView a render.
  const [session, setSession] = useState<Session>();
  if (recordingSession && recordingSession.id !== session?.id) {
    setSession(recordingSession);
  }

  const header = (
    <ScreenHeader
      title={session?.name ?? t('home.newSession')}
      leading={{
        icon: 'chevronDown',
        label: t(session ? 'marking.minimize' : 'common.close'),
        onPress: () => navigation.goBack(),
      }}
    />
  );

  function renderContent(): ReactElement {
    if (tags.data && session) {
      return <RecordingView session={session} tags={tags.data} />;
    }
    if (overview.isError || tags.isError) {
      return <ReadError onRetry={() => [overview.refetch(), tags.refetch()]} />;
    }
    if (tags.data && overview.data) {
      return <IdleView tags={tags.data} />;
    }
    return (
      <View style={styles.skeleton}>
        <Skeleton heights={SKELETON_HEIGHTS} />
      </View>
    );
  }

  return <Screen header={header}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.md },
});
