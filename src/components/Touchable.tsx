import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the app's feedback: a ripple on Android, dimming elsewhere. */
export default function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      {...pressableProps}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Clips the ripple to the border radius.
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
