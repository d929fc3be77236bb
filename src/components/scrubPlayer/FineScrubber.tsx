import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, radius } from '../../theme';
import VideoThumbnail from '../VideoThumbnail';
import type { PlaybackController } from './PlaybackController';
import ScrubSlider from './ScrubSlider';
import type { PositionedMark } from './usePositionedMarks';

const TILE_DURATION_MS = 3000;
const TILE_WIDTH = 54;
const MS_PER_PIXEL = TILE_DURATION_MS / TILE_WIDTH;
const DOT_SIZE = 10;
const STRIP_TOP = 16;
const STRIP_HEIGHT = 44;
const PLAYHEAD_OVERHANG = 3;
const STEP_MS = 500;

const FINE_SCRUBBER_HEIGHT = STRIP_TOP + STRIP_HEIGHT + PLAYHEAD_OVERHANG;

export interface FineScrubberProps {
  controller: PlaybackController;
  marks: PositionedMark[];
  /** Outlined on the filmstrip. */
  clipRange?: { inMs: number; outMs: number };
  onScrubStart?: () => void;
}

/** A filmstrip at a fixed scale that slides under the playhead, whatever the video's length. */
export default function FineScrubber({
  controller,
  marks,
  clipRange,
  onScrubStart,
}: FineScrubberProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { assetUri, durationMs } = controller;

  const renderTrack = (positionMs: number, width: number) => {
    const startMs = positionMs - (width / 2) * MS_PER_PIXEL;
    const endMs = startMs + width * MS_PER_PIXEL;
    const getLeft = (timeMs: number) => (timeMs - startMs) / MS_PER_PIXEL;
    const getSpan = (fromMs: number, toMs: number) => ({
      left: getLeft(fromMs),
      width: (toMs - fromMs) / MS_PER_PIXEL,
    });
    return (
      <>
        <View style={styles.strip}>
          {listTiles(startMs, endMs, durationMs).map(([fromMs, toMs]) => (
            <View key={fromMs} style={[styles.tile, getSpan(fromMs, toMs)]}>
              <TileImage assetUri={assetUri} positionMs={(fromMs + toMs) / 2} />
            </View>
          ))}
          {clipRange && (
            <View
              style={[styles.clip, getSpan(clipRange.inMs, clipRange.outMs)]}
            />
          )}
        </View>
        {marks
          .filter(mark => mark.offsetMs >= startMs && mark.offsetMs <= endMs)
          .map(({ id, offsetMs, colorHex }) => (
            <View
              key={id}
              style={[
                styles.dot,
                { left: getLeft(offsetMs), backgroundColor: colorHex },
              ]}
            />
          ))}
        <View style={styles.playhead} />
      </>
    );
  };

  return (
    <ScrubSlider
      controller={controller}
      label={t('reelAlign.player.fineScrubber')}
      height={FINE_SCRUBBER_HEIGHT}
      stepMs={STEP_MS}
      getDragPositionMs={({ changeX }) =>
        controller.getCurrentPositionMs() - changeX * MS_PER_PIXEL
      }
      onScrubStart={onScrubStart}
      renderTrack={renderTrack}
    />
  );
}

/** Tiles lie on a fixed grid, so that their thumbnails stay cached as the strip moves. */
function listTiles(
  startMs: number,
  endMs: number,
  durationMs: number,
): [fromMs: number, toMs: number][] {
  const firstIndex = Math.max(0, Math.floor(startMs / TILE_DURATION_MS));
  const endIndex = Math.ceil(Math.min(endMs, durationMs) / TILE_DURATION_MS);
  return Array.from({ length: endIndex - firstIndex }, (_, index) => {
    const fromMs = (firstIndex + index) * TILE_DURATION_MS;
    return [fromMs, Math.min(fromMs + TILE_DURATION_MS, durationMs)];
  });
}

const TileImage = memo(function TileImage(props: {
  assetUri: string;
  positionMs: number;
}): ReactElement {
  return <VideoThumbnail {...props} style={useStyles().tileImage} />;
});

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    strip: {
      height: STRIP_HEIGHT,
      marginTop: STRIP_TOP,
      overflow: 'hidden',
      borderRadius: radius.chip,
      backgroundColor: colors.surfaceVariant,
    },
    tile: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      paddingRight: 1,
      backgroundColor: colors.video,
    },
    tileImage: { flex: 1 },
    clip: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderWidth: 2,
      borderRadius: 6,
      borderColor: colors.onVideo,
    },
    dot: {
      position: 'absolute',
      top: 0,
      width: DOT_SIZE,
      height: DOT_SIZE,
      marginLeft: -DOT_SIZE / 2,
      borderRadius: radius.pill,
    },
    playhead: {
      position: 'absolute',
      top: STRIP_TOP - PLAYHEAD_OVERHANG,
      bottom: 0,
      left: '50%',
      width: 5,
      marginLeft: -2.5,
      borderWidth: 1,
      borderColor: colors.background,
      borderRadius: radius.pill,
      backgroundColor: colors.mark,
    },
  }),
);
