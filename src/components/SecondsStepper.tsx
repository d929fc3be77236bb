import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_WINDOW_SEC } from '../settings/model';
import { createStylesHook, radius } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import SettingRow from './SettingRow';

interface SecondsStepperProps {
  label: string;
  description?: string;
  valueSec: number;
  onChange: (valueSec: number) => void;
}

/** Edits `preSec` or `postSec` within 0..MAX_WINDOW_SEC. */
export default function SecondsStepper({
  label,
  description,
  valueSec,
  onChange,
}: SecondsStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SettingRow label={label} description={description}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('common.decrease', { label })}
          disabled={valueSec <= 0}
          onPress={() => onChange(valueSec - 1)}
        />
        <AppText
          variant="heading"
          isTabular
          isCentered
          aria-live="polite"
          style={styles.value}
        >
          {t('common.seconds', { value: valueSec })}
        </AppText>
        <IconButton
          icon="plus"
          label={t('common.increase', { label })}
          disabled={valueSec >= MAX_WINDOW_SEC}
          onPress={() => onChange(valueSec + 1)}
        />
      </View>
    </SettingRow>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceVariant,
    },
    value: { minWidth: 40 },
  }),
);
