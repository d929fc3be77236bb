import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, radius, spacing } from '../theme';

/** Empty cards that hold the space of loading content. `heights` has one entry per card. */
export default function Skeleton({
  heights,
}: {
  heights: number[];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    list: { gap: spacing.sm },
    card: {
      borderRadius: radius.card,
      // Translucent, so that it shows on a screen and on a sheet.
      backgroundColor: `${colors.outline}33`,
    },
  }),
);
