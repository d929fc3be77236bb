import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import WizardFrame from '../../components/WizardFrame';
import type { ReelSource } from '../../reels/clipWindows';
import { computeOutputFormat } from '../../reels/outputFormat';
import { createStylesHook, radius, spacing } from '../../theme';

export const WIDE_ASPECT_RATIO = 16 / 9;
/** Gives an upright reel more height, and still leaves the text below it in view. */
const TALL_ASPECT_RATIO = 1.4;

interface ExportLayoutProps {
  source: ReelSource;
  /** Fills the video area. */
  video: ReactNode;
  headerActions?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

function getVideoAreaAspectRatio({ reel, videos }: ReelSource): number {
  if (videos.length === 0) {
    return WIDE_ASPECT_RATIO;
  }
  const { width, height } = computeOutputFormat(videos, reel.outputShape);
  return width > height ? WIDE_ASPECT_RATIO : TALL_ASPECT_RATIO;
}

/** The frame of every export state, so that the video area stays in place from one to the next. */
export default function ExportLayout({
  source,
  video,
  children,
  ...frameProps
}: ExportLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <WizardFrame step={5} {...frameProps}>
      <ScrollView contentContainerStyle={styles.content}>
        <View
          style={[
            styles.videoArea,
            { aspectRatio: getVideoAreaAspectRatio(source) },
          ]}
        >
          {video}
        </View>
        {children}
      </ScrollView>
    </WizardFrame>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    content: {
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.sm,
    },
    videoArea: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      marginBottom: spacing.xs,
      borderRadius: radius.video,
      backgroundColor: colors.video,
    },
  }),
);
