import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme } from '../../theme';
import { clamp } from '../../utils/clamp';

interface SheetBackdropProps {
  /** -1 when the sheet is closed, and 0 when it is open. */
  animatedIndex: SharedValue<number>;
  isDimmed: boolean;
  /** Without it, the backdrop only blocks touches. */
  onPress: (() => void) | undefined;
}

/** The library's backdrop uses a tap gesture, which TalkBack cannot activate, and has an English hint. */
export default function SheetBackdrop({
  animatedIndex,
  isDimmed,
  onPress,
}: SheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(animatedIndex.get() + 1, 0, 1),
  }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        isDimmed && { backgroundColor: colors.scrim },
        fadeStyle,
      ]}
    >
      {onPress && (
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Animated.View>
  );
}
