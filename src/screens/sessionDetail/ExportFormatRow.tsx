import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import type { ExportSource } from '../../exports/ExportSource';
import {
  EXPORT_FORMATS,
  getFormatStatus,
  type ExportFormatId,
} from '../../exports/formats';
import { createStylesHook, radius, spacing } from '../../theme';
import ExportFormatIcon from './ExportFormatIcon';

interface ExportFormatRowProps {
  formatId: ExportFormatId;
  source: ExportSource;
  isBusy: boolean;
  onPress: () => void;
}

export default function ExportFormatRow({
  formatId,
  source,
  isBusy,
  onPress,
}: ExportFormatRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { unavailableReason, omittedMarkCount } = useMemo(
    () => getFormatStatus(formatId, source),
    [formatId, source],
  );
  const isAvailable = unavailableReason === null;
  // The origin picker describes the other formats' videos and omitted marks.
  const usesEveryVideo = EXPORT_FORMATS[formatId].timeBase === 'eachVideo';

  const name = t(`exportSheet.formats.${formatId}.name`);
  const purpose =
    usesEveryVideo && source.videos.length > 1
      ? t('exportSheet.origin.everyVideo')
      : t(`exportSheet.formats.${formatId}.description`);
  const description = isAvailable
    ? purpose
    : t(`exportSheet.unavailable.${unavailableReason}`);
  const warning =
    isAvailable && usesEveryVideo && omittedMarkCount > 0
      ? t('exportSheet.omitted.outsideEveryVideo', { count: omittedMarkCount })
      : null;

  const content = (
    <>
      <View
        style={[styles.iconFrame, !isAvailable && styles.unavailableIconFrame]}
      >
        <ExportFormatIcon
          formatId={formatId}
          isBusy={isBusy}
          color={isAvailable ? 'primary' : 'onSurfaceVariant'}
        />
      </View>
      <View style={styles.text}>
        <AppText
          variant="label"
          color={isAvailable ? 'onSurface' : 'onSurfaceVariant'}
        >
          {name}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {description}
        </AppText>
        {warning !== null && (
          <AppText variant="caption" color="warning">
            {warning}
          </AppText>
        )}
      </View>
      {isAvailable && <Icon name="share" size={18} color="onSurfaceVariant" />}
    </>
  );

  // A disabled Touchable is dimmed, which would make the reason hard to read.
  return isAvailable ? (
    <Touchable
      aria-label={name}
      accessibilityHint={warning ?? description}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role="button"
      aria-label={name}
      accessibilityHint={description}
      aria-disabled
      style={styles.row}
    >
      {content}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: spacing.xs,
      paddingRight: spacing.xs,
      borderRadius: radius.chip,
    },
    iconFrame: {
      padding: 11,
      borderRadius: radius.video,
      backgroundColor: colors.surfaceVariant,
    },
    unavailableIconFrame: { opacity: 0.5 },
    text: { flex: 1 },
  }),
);
