import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import PillButton from '../../components/PillButton';
import { createStylesHook } from '../../theme';

interface HeaderButtonProps {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

/** A primary button that fits the header. */
export default function HeaderButton({
  label,
  ...touchableProps
}: HeaderButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PillButton
      aria-label={label}
      {...touchableProps}
      style={styles.target}
      pillStyle={styles.pill}
    >
      <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </PillButton>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: { marginRight: 12 },
    pill: { paddingHorizontal: 14, backgroundColor: colors.primary },
  }),
);
