import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import SectionLabel from '../../components/SectionLabel';
import { useServices } from '../../context/ServicesContext';
import type { Session } from '../../sessions/model';
import type { SessionSummary } from '../../sessions/store';
import { spacing } from '../../theme';
import { groupSessionsByDate, type ListItem } from './listItems';
import SessionRow from './SessionRow';
import SwipeToDelete from './SwipeToDelete';
import type { Selection } from './useSelection';

interface SessionListProps {
  /** The sessions that match `query`. */
  entries: SessionSummary[];
  query: string;
  selection: Selection;
  onOpen: (session: Session) => void;
  onDelete: (session: Session) => void;
}

export default function SessionList({
  entries,
  query,
  selection,
  onOpen,
  onDelete,
}: SessionListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { clock } = useServices();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const { isSelecting } = selection;
  const items = useMemo(
    () => groupSessionsByDate(entries, clock.getTimeMs()),
    [clock, entries],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderSession(entry: SessionSummary): ReactElement {
    const { session } = entry;
    const toggleSession = () => selection.toggleSession(session.id);
    const isSwiped = !isSelecting && swipedId === session.id;

    function handlePress(): void {
      if (isSelecting) {
        toggleSession();
      } else if (!isSwiped) {
        onOpen(session);
      }
    }

    return (
      <SwipeToDelete
        itemId={session.id}
        isEnabled={!isSelecting}
        isSwiped={isSwiped}
        onSwipeStart={() => setSwipedId(session.id)}
        onClose={() => setSwipedId(id => (id === session.id ? null : id))}
        onDelete={() => onDelete(session)}
      >
        <SessionRow
          entry={entry}
          isSelecting={isSelecting}
          isSelected={selection.isSelected(session.id)}
          onPress={handlePress}
          onLongPress={toggleSession}
          onDelete={() => onDelete(session)}
        />
      </SwipeToDelete>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="session-list"
      data={items}
      keyExtractor={item => (typeof item === 'string' ? item : item.session.id)}
      getItemType={item => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.heading}>
            <SectionLabel label={item} />
          </View>
        ) : (
          renderSession(item)
        )
      }
      ListEmptyComponent={
        <View style={styles.noResult}>
          <EmptyState
            icon="search"
            title={t('sessions.noResult.title', { query: query.trim() })}
            message={t('sessions.noResult.message')}
          />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      onScrollBeginDrag={() => setSwipedId(null)}
      contentContainerStyle={{
        paddingBottom: isSelecting
          ? 0
          : insets.bottom + FLOATING_BUTTON_CLEARANCE,
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The row above already ends in a gap.
  heading: { marginTop: -spacing.sm, paddingHorizontal: spacing.md },
  noResult: { paddingTop: spacing.md },
});
