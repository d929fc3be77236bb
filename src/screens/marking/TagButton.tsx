import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import ColorDot from '../../components/ColorDot';
import Touchable from '../../components/Touchable';
import type { Tag } from '../../tags/model';
import { getTintColor, MIN_TARGET_SIZE, radius, spacing } from '../../theme';
import { useTouchDown } from './useTouchDown';

/** A longer name gets smaller type and a second line. */
const SHORT_NAME_LENGTH = 10;

interface TagButtonProps {
  tag: Tag;
  markCount: number;
  isLarge: boolean;
  isInScrollingGrid: boolean;
  onTap?: (tagId: string, touchDownMs: number) => void;
}

export default memo(function TagButton({
  tag: { id, name, colorHex },
  markCount,
  isLarge,
  isInScrollingGrid,
  onTap,
}: TagButtonProps): ReactElement {
  const { t } = useTranslation();
  const shortNameVariant = isLarge ? 'heading' : 'label';
  const isNameLong = name.length > SHORT_NAME_LENGTH;
  const touchDownProps = useTouchDown(
    touchDownMs => onTap?.(id, touchDownMs),
    isInScrollingGrid,
  );
  return (
    <Touchable
      aria-label={t('marking.tagLabel', {
        name,
        marks: t('common.markCount', { count: markCount }),
      })}
      disabled={onTap === undefined}
      {...touchDownProps}
      style={[
        styles.button,
        isLarge && styles.largeButton,
        { backgroundColor: getTintColor(colorHex) },
      ]}
    >
      <ColorDot colorHex={colorHex} size={12} />
      <AppText
        variant={isNameLong ? 'labelSmall' : shortNameVariant}
        numberOfLines={isNameLong ? 2 : 1}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText variant="caption" isTabular>
        {t('common.number', { value: markCount })}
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
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radius.video,
  },
  largeButton: {
    minHeight: 64,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  name: { flex: 1 },
});
