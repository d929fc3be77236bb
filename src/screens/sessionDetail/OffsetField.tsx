import { millisecondsInHour } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import SheetField from '../../components/SheetField';
import SheetTextField from '../../components/SheetTextField';
import { createStylesHook, radius, spacing } from '../../theme';
import { clamp } from '../../utils/clamp';
import { formatPreciseOffset } from '../../utils/formatOffset';
import { formatTimeInput, parseTimeInput, type TimeInput } from './timeInput';

const NUDGE_MS = 1000;

interface OffsetFieldProps {
  /** Null while the typed time is invalid or outside the session. */
  offsetMs: number | null;
  durationMs: number;
  onChange: (offsetMs: number | null) => void;
}

/** A mark's time, typed or nudged. A nudge keeps the milliseconds that the fields do not show. */
export default function OffsetField({
  offsetMs,
  durationMs,
  onChange,
}: OffsetFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [input, setInput] = useState(() => formatTimeInput(offsetMs ?? 0));
  const units: (keyof TimeInput)[] =
    durationMs >= millisecondsInHour
      ? ['hours', 'minutes', 'seconds']
      : ['minutes', 'seconds'];
  const errorMessage =
    offsetMs === null
      ? t('sessionDetail.mark.invalidTime', {
          end: formatPreciseOffset(durationMs),
        })
      : undefined;

  function handleChangeText(unit: keyof TimeInput, text: string): void {
    const newInput = { ...input, [unit]: text };
    const typedMs = parseTimeInput(newInput);
    setInput(newInput);
    onChange(typedMs !== null && typedMs <= durationMs ? typedMs : null);
  }

  function nudgeOffset(deltaMs: number): void {
    const currentMs = offsetMs ?? parseTimeInput(input) ?? 0;
    const newOffsetMs = clamp(currentMs + deltaMs, 0, durationMs);
    setInput(formatTimeInput(newOffsetMs));
    onChange(newOffsetMs);
  }

  return (
    <SheetField errorMessage={errorMessage}>
      <View style={styles.row}>
        {units.map(unit => (
          <View key={unit} style={styles[unit]}>
            <SheetTextField
              label={t(`sessionDetail.mark.shortUnit.${unit}`)}
              aria-label={t(`sessionDetail.mark.${unit}`)}
              value={input[unit]}
              onChangeText={text => handleChangeText(unit, text)}
              inputMode={unit === 'seconds' ? 'decimal' : 'numeric'}
              selectTextOnFocus
            />
          </View>
        ))}
        <View style={styles.nudges}>
          <IconButton
            icon="minus"
            label={t('sessionDetail.mark.earlier')}
            onPress={() => nudgeOffset(-NUDGE_MS)}
          />
          <IconButton
            icon="plus"
            label={t('sessionDetail.mark.later')}
            onPress={() => nudgeOffset(NUDGE_MS)}
          />
        </View>
      </View>
    </SheetField>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.sm,
    },
    hours: { flex: 1 },
    minutes: { flex: 1.1 },
    seconds: { flex: 1.4 },
    nudges: {
      flexDirection: 'row',
      paddingVertical: 2,
      borderRadius: radius.control,
      backgroundColor: colors.surfaceVariant,
    },
  }),
);
