import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import ColorDot from '../../components/ColorDot';
import Touchable from '../../components/Touchable';
import type { Tag } from '../../tags/model';
import { getTintColor, MIN_TARGET_SIZE, radius, spacing } from '../../theme';
import { useTouchDown } from './useTouchDown';

const TALL_SCREEN_HEIGHT = 780;

interface TagButtonProps {
  tag: Tag;
  markCount: number;
  /** A touch there can become a scroll, so the button marks only when it is released. */
  isInScrollingGrid: boolean;
  onTap?: (tagId: string) => void;
}

export default memo(function TagButton({
  tag: { id, name, colorHex },
  markCount,
  isInScrollingGrid,
  onTap,
}: TagButtonProps): ReactElement {
  const { t } = useTranslation();
  const isScreenTall = useSafeAreaFrame().height >= TALL_SCREEN_HEIGHT;
  const handleTap = () => onTap?.(id);
  const touchDownProps = useTouchDown(handleTap);
  return (
    <Touchable
      aria-label={t('marking.tagLabel', {
        name,
        marks: t('common.markCount', { count: markCount }),
      })}
      disabled={onTap === undefined}
      {...(isInScrollingGrid ? { onPress: handleTap } : touchDownProps)}
      style={[
        styles.button,
        isScreenTall && styles.tallButton,
        { backgroundColor: getTintColor(colorHex) },
      ]}
    >
      <ColorDot colorHex={colorHex} size={12} />
      <AppText variant="heading" numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" isTabular>
        {markCount}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
    borderRadius: radius.video,
  },
  tallButton: {
    minHeight: 64,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  name: { flex: 1 },
});
