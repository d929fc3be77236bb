import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Session } from '../../sessions/model';
import { createStylesHook, radius } from '../../theme';
import { clamp } from '../../utils/clamp';
import { computeVideoOffsetMs } from '../../videos/coverage';
import type { VideoRef } from '../../videos/model';

interface CoverageBarProps {
  session: Session;
  sessionDurationMs: number;
  videos: VideoRef[];
  height: number;
}

/** The session as a track, filled where one of `videos` shows it. */
export default function CoverageBar({
  session,
  sessionDurationMs,
  videos,
  height,
}: CoverageBarProps): ReactElement {
  const styles = useStyles();
  const getPercent = (offsetMs: number) =>
    clamp((100 * offsetMs) / Math.max(sessionDurationMs, 1), 0, 100);
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {videos.map(video => {
        const offsetMs = computeVideoOffsetMs(video, session);
        const startPercent = getPercent(offsetMs);
        const widthPercent =
          getPercent(offsetMs + video.durationMs) - startPercent;
        return (
          widthPercent > 0 && (
            <View
              key={video.id}
              style={[
                styles.segment,
                { left: `${startPercent}%`, width: `${widthPercent}%` },
              ]}
            />
          )
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: {
      overflow: 'hidden',
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceVariant,
    },
    segment: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      minWidth: 4,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
  }),
);
