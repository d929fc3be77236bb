import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { createStylesHook, MIN_TARGET_SIZE, radius } from '../../theme';

interface HeaderButtonProps {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

/** A primary button that fits the header: a 36 dp pill inside a 48 dp target. */
export default function HeaderButton({
  label,
  ...touchableProps
}: HeaderButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.target}>
      <View style={styles.pill}>
        <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: {
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      marginRight: 12,
      borderRadius: radius.pill,
    },
    pill: {
      minHeight: 36,
      justifyContent: 'center',
      paddingHorizontal: 14,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
  }),
);
