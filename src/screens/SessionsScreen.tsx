import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/EmptyState';
import NewSessionButton from '../components/NewSessionButton';
import ReadError from '../components/ReadError';
import Screen from '../components/Screen';
import { SESSION_CARD_HEIGHT } from '../components/SessionCard';
import { useSessionDeletion } from '../components/sessionDeletion/useSessionDeletion';
import Skeleton from '../components/Skeleton';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { usePauseWhileCovered } from '../hooks/usePauseWhileCovered';
import { useSessions } from '../hooks/useSessions';
import type { ScreenProps } from '../navigation/types';
import { MIN_TARGET_SIZE, spacing } from '../theme';
import { searchSessions } from './sessions/listItems';
import SearchField from './sessions/SearchField';
import SelectionToolbar from './sessions/SelectionToolbar';
import SessionList from './sessions/SessionList';
import SessionsHeader from './sessions/SessionsHeader';
import { useSelection } from './sessions/useSelection';

/** The search field, a group's heading and the first sessions. */
const SKELETON_HEIGHTS = [
  MIN_TARGET_SIZE,
  28,
  SESSION_CARD_HEIGHT,
  SESSION_CARD_HEIGHT,
  SESSION_CARD_HEIGHT,
];

export default function SessionsScreen({
  navigation,
}: ScreenProps<'Sessions'>): ReactElement {
  const { t } = useTranslation();
  const sessions = useSessions(usePauseWhileCovered());
  const entries = sessions.data;
  const selection = useSelection(entries);
  const deletion = useSessionDeletion(selection.stopSelecting);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchSessions(entries ?? [], deferredQuery),
    [deferredQuery, entries],
  );

  useAndroidBack(selection.isSelecting, selection.stopSelecting);

  function renderContent(): ReactElement {
    if (sessions.isError) {
      return <ReadError onRetry={sessions.refetch} />;
    }
    if (entries === undefined) {
      return (
        <View style={styles.skeleton}>
          <Skeleton heights={SKELETON_HEIGHTS} />
        </View>
      );
    }
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="listVideo"
          title={t('sessions.empty.title')}
          message={t('sessions.empty.message')}
        />
      );
    }
    return (
      <>
        <SearchField query={query} onChange={setQuery} />
        <SessionList
          entries={matches}
          query={deferredQuery}
          selection={selection}
          onOpen={({ id }) =>
            navigation.navigate('SessionDetail', { sessionId: id })
          }
          onDelete={session => deletion.requestDeletion([session])}
        />
      </>
    );
  }

  return (
    <Screen
      header={<SessionsHeader selection={selection} entries={matches} />}
      footer={
        selection.isSelecting && (
          <SelectionToolbar
            selection={selection}
            onDelete={deletion.requestDeletion}
          />
        )
      }
    >
      {renderContent()}
      {!selection.isSelecting && <NewSessionButton entries={entries} />}
      {deletion.confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.md },
});
