import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  createStylesHook,
  MIN_TARGET_SIZE,
  radius,
  spacing,
} from '../../theme';
import { MAX_FEEDBACK_FONT_SCALE } from './MarkingLayout';

interface FeedbackBarProps {
  leading: ReactNode;
  title: string;
  detail: string;
  actions?: { label: string; onPress: () => void }[];
  isAlert?: boolean;
}

const textProps = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_FEEDBACK_FONT_SCALE,
};

/** The result of a tap, with what can be done about it. */
export default function FeedbackBar({
  leading,
  title,
  detail,
  actions = [],
  isAlert = false,
}: FeedbackBarProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(isAlert ? title : undefined);
  return (
    <View style={styles.bar}>
      {leading}
      <View accessible role={isAlert ? 'alert' : undefined} style={styles.text}>
        <AppText
          variant="labelSmall"
          color={isAlert ? 'error' : 'onSurface'}
          {...textProps}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          isTabular
          {...textProps}
        >
          {detail}
        </AppText>
      </View>
      {actions.map(({ label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.action}>
          <AppText variant="label" color="primary" {...textProps}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: MIN_TARGET_SIZE,
      paddingLeft: 14,
      paddingRight: spacing.xs,
      borderRadius: radius.video,
      backgroundColor: colors.surface,
    },
    text: { flex: 1, marginLeft: 10 },
    action: {
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      paddingHorizontal: 10,
      borderRadius: radius.video,
    },
  }),
);
