import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { TAG_SWATCHES } from '../../tags/swatches';
import { createStylesHook, radius } from '../../theme';

const clipColors = [TAG_SWATCHES.green, TAG_SWATCHES.yellow, TAG_SWATCHES.blue];

export default function NewReelTile({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card aria-label={t('home.newReel')} onPress={onPress} style={styles.tile}>
      <View style={styles.artwork}>
        <Icon name="clapperboard" size={28} color="onPrimaryContainer" />
        <View style={styles.clips}>
          {clipColors.map(backgroundColor => (
            <View
              key={backgroundColor}
              style={[styles.clip, { backgroundColor }]}
            >
              <Icon name="play" size={18} color="video" />
            </View>
          ))}
        </View>
      </View>
      <AppText variant="title" color="onPrimaryContainer">
        {t('home.newReel')}
      </AppText>
      <AppText variant="bodySmall" color="onPrimaryContainer">
        {t('home.newReelHint')}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    tile: {
      padding: 18,
      borderRadius: radius.sheet,
      backgroundColor: colors.primaryContainer,
    },
    artwork: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      marginBottom: 12,
    },
    clips: { flexDirection: 'row', gap: 6, transform: [{ rotate: '-8deg' }] },
    clip: {
      width: 44,
      height: 62,
      borderRadius: 10,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);
