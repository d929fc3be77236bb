import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_BUTTON_CLEARANCE } from '../components/FloatingButton';
import NewSessionButton from '../components/NewSessionButton';
import Screen from '../components/Screen';
import { usePauseWhileCovered } from '../hooks/usePauseWhileCovered';
import { useLatestDraft } from '../hooks/useReels';
import { useSessionOverview } from '../hooks/useSessions';
import type { ScreenProps } from '../navigation/types';
import type { Session } from '../sessions/model';
import { spacing } from '../theme';
import DraftCard from './home/DraftCard';
import HomeHeader from './home/HomeHeader';
import NavigationTiles from './home/NavigationTiles';
import NewReelTile from './home/NewReelTile';
import RecentSessions from './home/RecentSessions';
import RecordingCard from './home/RecordingCard';
import StorageNotices from './home/StorageNotices';

export default function HomeScreen({
  navigation,
}: ScreenProps<'Home'>): ReactElement {
  const insets = useSafeAreaInsets();
  const subscription = usePauseWhileCovered();
  const overview = useSessionOverview(subscription);
  const { data: draft } = useLatestDraft(subscription);
  const recordingSessions = overview.data?.recordingSessions ?? [];

  function openRecording(session: Session): void {
    if (session.source === 'phone') {
      navigation.navigate('Marking');
    } else {
      navigation.navigate('SessionDetail', { sessionId: session.id });
    }
  }

  return (
    <Screen header={<HomeHeader />}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE },
        ]}
      >
        <StorageNotices overview={overview} />
        {recordingSessions.map(entry => (
          <RecordingCard
            key={entry.session.id}
            entry={entry}
            onPress={() => openRecording(entry.session)}
          />
        ))}
        <NewReelTile onPress={() => navigation.navigate('ReelSession')} />
        <NavigationTiles sessionCount={overview.data?.sessionCount} />
        {draft && <DraftCard reel={draft} />}
        <RecentSessions overview={overview} />
      </ScrollView>
      <NewSessionButton entries={recordingSessions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
});
