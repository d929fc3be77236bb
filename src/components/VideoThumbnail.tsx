import type { ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useThumbnail } from '../hooks/useThumbnail';
import { createStylesHook } from '../theme';

interface VideoThumbnailProps {
  assetUri: string;
  positionMs: number;
  /** Sets the size and the border radius. */
  style?: StyleProp<ViewStyle>;
}

export default function VideoThumbnail({
  assetUri,
  positionMs,
  style,
}: VideoThumbnailProps): ReactElement {
  const styles = useStyles();
  const uri = useThumbnail(assetUri, Math.round(positionMs));
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode="cover"
          fadeDuration={0}
          style={styles.image}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      pointerEvents: 'none',
      backgroundColor: colors.surfaceVariant,
    },
    image: { width: '100%', height: '100%' },
  }),
);
