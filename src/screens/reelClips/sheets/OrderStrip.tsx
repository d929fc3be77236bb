import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import AppText from '../../../components/AppText';
import ColorDot from '../../../components/ColorDot';
import Touchable from '../../../components/Touchable';
import VideoThumbnail from '../../../components/VideoThumbnail';
import type { Clip } from '../../../reels/model';
import { createStylesHook, radius, spacing } from '../../../theme';
import { formatOffset } from '../../../utils/formatOffset';
import { KEEP_SCROLL_OFFSET } from '../list/listItems';
import type { ClipEditor } from '../useClipEditor';

interface OrderStripProps {
  editor: ClipEditor;
  selectedIndex: number;
}

/** The included clips in playing order. Choosing one moves the playhead to it. */
export default function OrderStrip({
  editor,
  selectedIndex,
}: OrderStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Clip>>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    void listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, selectedIndex]);

  const renderClip = ({ item: clip, index }: { item: Clip; index: number }) => {
    const { positionMs } = clip.marks[0];
    const tag = editor.getTag(clip.tagId);
    return (
      <Touchable
        role="radio"
        aria-label={t('reelClips.order.clip', {
          number: index + 1,
          clip: editor.getClipLabel(clip),
        })}
        aria-checked={index === selectedIndex}
        onPress={() =>
          editor.preview.controller.seekToPosition({
            markId: clip.markId,
            positionMs,
          })
        }
        style={[styles.clip, index === selectedIndex && styles.selected]}
      >
        <VideoThumbnail
          key={clip.id}
          assetUri={editor.getVideo(clip).assetUri}
          positionMs={positionMs}
          style={styles.thumbnail}
        />
        <View style={styles.number}>
          <AppText variant="labelSmall" color="onVideo" isTabular>
            {t('common.number', { value: index + 1 })}
          </AppText>
        </View>
        <View style={styles.tag}>
          <ColorDot colorHex={tag.colorHex} />
          <AppText
            variant="labelSmall"
            numberOfLines={1}
            style={styles.tagName}
          >
            {tag.name}
          </AppText>
        </View>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          isTabular
          isCentered
        >
          {formatOffset(positionMs)}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View role="radiogroup" style={styles.strip}>
      <FlashList
        ref={listRef}
        horizontal
        data={editor.includedClips}
        renderItem={renderClip}
        keyExtractor={clip => clip.id}
        // On Android the sheet's pan gesture blocks React Native's own ScrollView.
        renderScrollComponent={ScrollView}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    strip: { marginHorizontal: -spacing.md },
    content: { paddingHorizontal: spacing.md },
    clip: {
      width: 96,
      padding: 3,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: radius.video,
    },
    selected: { borderColor: colors.primary },
    thumbnail: { height: 52, marginBottom: spacing.xs, borderRadius: 11 },
    number: {
      position: 'absolute',
      top: 6,
      left: 6,
      paddingHorizontal: 6,
      borderRadius: radius.chip,
      backgroundColor: colors.videoOverlay,
    },
    tag: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
    },
    tagName: { flexShrink: 1 },
  }),
);
