import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Reel } from '../../reels/model';
import { spacing } from '../../theme';
import ReelCard from './ReelCard';

/** Narrower than a phone, so that the next card shows. */
const SCROLLING_CARD_WIDTH = 290;

/** The session's finished reels and its draft. A draft without a video has no work in it, and is left out. */
export default function SessionReels({
  reels,
}: {
  reels: Reel[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [firstReel, ...otherReels] = reels.filter(
    reel => reel.state === 'done' || reel.videoRefIds.length > 0,
  );
  if (firstReel === undefined) {
    return null;
  }
  if (otherReels.length === 0) {
    return <ReelCard reel={firstReel} style={styles.onlyCard} />;
  }
  return (
    <ScrollView
      horizontal
      aria-label={t('sessionDetail.reels.title')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.cards}
    >
      {[firstReel, ...otherReels].map(reel => (
        <ReelCard key={reel.id} reel={reel} style={styles.scrollingCard} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  onlyCard: { marginHorizontal: spacing.md },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.md },
  scrollingCard: { width: SCROLLING_CARD_WIDTH },
});
