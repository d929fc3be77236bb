import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import CoarseScrubber from './CoarseScrubber';
import FineScrubber, { type FineScrubberProps } from './FineScrubber';
import ScrubPlayer from './ScrubPlayer';

interface VideoScrubberProps extends FineScrubberProps {
  /** Replaces `controller.play`. */
  onPlay?: () => void;
  /** Drawn over the video. */
  children?: ReactNode;
}

/** A player above a filmstrip for fine moves and a track for coarse ones. */
export default function VideoScrubber({
  onPlay,
  children,
  clipRange,
  ...scrubberProps
}: VideoScrubberProps): ReactElement {
  return (
    <View style={styles.container}>
      <ScrubPlayer controller={scrubberProps.controller} onPlay={onPlay}>
        {children}
      </ScrubPlayer>
      <View>
        <FineScrubber {...scrubberProps} clipRange={clipRange} />
        <CoarseScrubber {...scrubberProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
