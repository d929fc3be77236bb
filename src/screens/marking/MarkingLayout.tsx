import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

/** Fixed, so that no message moves the buttons under the user's finger. */
const FEEDBACK_HEIGHT = 56;

/** Two lines of text at this scale fill FEEDBACK_HEIGHT. */
export const MAX_FEEDBACK_FONT_SCALE = 1.5;

interface MarkingLayoutProps {
  status: ReactNode;
  timer: ReactNode;
  feedback: ReactNode;
  mainButton: ReactNode;
  tagGrid: ReactNode;
  endButton: ReactNode;
}

/** The regions of the marking screen, which are the same before and after Start. */
export default function MarkingLayout({
  status,
  timer,
  feedback,
  mainButton,
  tagGrid,
  endButton,
}: MarkingLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.layout, { paddingBottom: insets.bottom + spacing.sm }]}
    >
      <View style={styles.clock}>
        {status}
        {timer}
      </View>
      <View style={styles.feedback}>{feedback}</View>
      {mainButton}
      {tagGrid}
      {endButton}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, paddingHorizontal: spacing.md },
  clock: { alignItems: 'center' },
  feedback: { height: FEEDBACK_HEIGHT, justifyContent: 'center' },
});
