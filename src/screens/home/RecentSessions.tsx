import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import SectionLabel from '../../components/SectionLabel';
import SessionCard, { SESSION_CARD_HEIGHT } from '../../components/SessionCard';
import Skeleton from '../../components/Skeleton';
import type { SessionOverview } from '../../sessions/store';
import { spacing } from '../../theme';

/** Shows nothing after a read error, which StorageNotices reports at the top of Home. */
export default function RecentSessions({
  overview,
}: {
  overview: UseQueryResult<SessionOverview>;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (overview.isError) {
    return null;
  }
  if (overview.data?.sessionCount === 0) {
    return <EmptyState icon="watch" title={t('home.empty')} />;
  }
  return (
    <View>
      <SectionLabel label={t('home.recentSessions')} />
      <View style={styles.list}>
        {overview.isPending && (
          <Skeleton
            heights={[
              SESSION_CARD_HEIGHT,
              SESSION_CARD_HEIGHT,
              SESSION_CARD_HEIGHT,
            ]}
          />
        )}
        {overview.data?.recentSessions.map(entry => (
          <SessionCard
            key={entry.session.id}
            entry={entry}
            onPress={() =>
              navigation.navigate('SessionDetail', {
                sessionId: entry.session.id,
              })
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
