import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import { MAX_FEEDBACK_FONT_SCALE } from './MarkingLayout';

export default function FeedbackHint({ text }: { text: string }): ReactElement {
  return (
    <AppText
      variant="caption"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={MAX_FEEDBACK_FONT_SCALE}
      isCentered
      isTabular
    >
      {text}
    </AppText>
  );
}
