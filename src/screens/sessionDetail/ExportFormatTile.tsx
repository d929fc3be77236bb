import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import type { ExportFormatId } from '../../exports/formats';
import { createStylesHook, radius, spacing } from '../../theme';
import ExportFormatIcon from './ExportFormatIcon';

interface ExportFormatTileProps {
  formatId: ExportFormatId;
  isBusy: boolean;
  onPress: () => void;
}

export default function ExportFormatTile({
  formatId,
  isBusy,
  onPress,
}: ExportFormatTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`exportSheet.formats.${formatId}.name`);
  const description = t(`exportSheet.formats.${formatId}.description`);
  return (
    <Touchable
      aria-label={name}
      accessibilityHint={description}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.tile}
    >
      <ExportFormatIcon
        formatId={formatId}
        isBusy={isBusy}
        color="onPrimaryContainer"
      />
      <AppText variant="heading" color="onPrimaryContainer" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="onPrimaryContainer">
        {description}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    // With large text a tile outgrows its third of the row, and the next one wraps.
    tile: {
      flexGrow: 1,
      minWidth: '31%',
      padding: 12,
      borderRadius: radius.card,
      backgroundColor: colors.primaryContainer,
    },
    name: { marginTop: spacing.sm },
  }),
);
