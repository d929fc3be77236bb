import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { TAG_SWATCHES } from '../../tags/swatches';
import { MIN_TARGET_SIZE, radius, spacing } from '../../theme';

const swatchNames = Object.keys(TAG_SWATCHES) as (keyof typeof TAG_SWATCHES)[];

interface SwatchPickerProps {
  colorHex: string;
  onChange: (colorHex: string) => void;
}

export default function SwatchPicker({
  colorHex,
  onChange,
}: SwatchPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="labelSmall" color="onSurfaceVariant">
        {t('tags.color')}
      </AppText>
      <View role="radiogroup" style={styles.grid}>
        {swatchNames.map(name => {
          const isSelected = TAG_SWATCHES[name] === colorHex;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`tags.swatch.${name}`)}
              aria-checked={isSelected}
              onPress={() => onChange(TAG_SWATCHES[name])}
              style={styles.target}
            >
              <View
                style={[styles.swatch, { backgroundColor: TAG_SWATCHES[name] }]}
              >
                {isSelected && <Icon name="check" size={22} color="video" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    width: '16.6%',
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
