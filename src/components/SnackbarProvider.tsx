import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  SnackbarContext,
  type SnackbarMessage,
} from '../context/SnackbarContext';
import { createStylesHook, MIN_TARGET_SIZE, radius, spacing } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Touchable from './Touchable';

const VISIBLE_DURATION_MS = 8000;

/** Height of a screen's footer or floating button, which the snackbar must not cover. */
const FOOTER_CLEARANCE = 80;

export default function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (message === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    if (message.isPersistent) {
      return;
    }
    const timeout = setTimeout(() => setMessage(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      {message && (
        <Snackbar message={message} onDismiss={() => setMessage(null)} />
      )}
    </SnackbarContext>
  );
}

interface SnackbarProps {
  message: SnackbarMessage;
  onDismiss: () => void;
}

function Snackbar({
  message: { text, action },
  onDismiss,
}: SnackbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInDown.duration(150)}
      style={[styles.snackbar, { bottom: insets.bottom + FOOTER_CLEARANCE }]}
    >
      <AppText variant="bodySmall" color="onInverseSurface" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <AppText variant="label" color="inversePrimary">
            {action.label}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        color="onInverseSurface"
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    snackbar: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radius.video,
      backgroundColor: colors.inverseSurface,
      boxShadow: '0 2px 8px #00000040',
    },
    text: { flex: 1, paddingVertical: 12 },
    action: {
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      paddingHorizontal: 12,
      borderRadius: radius.pill,
    },
  }),
);
