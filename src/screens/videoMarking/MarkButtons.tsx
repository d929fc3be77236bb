import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import ColorDot from '../../components/ColorDot';
import type { PlaybackController } from '../../components/scrubPlayer/PlaybackController';
import type { PositionedMark } from '../../components/scrubPlayer/usePositionedMarks';
import Touchable from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTagAppearance } from '../../hooks/useTagAppearance';
import type { Tag } from '../../tags/model';
import {
  createStylesHook,
  getTintColor,
  MIN_TARGET_SIZE,
  radius,
  spacing,
} from '../../theme';
import { formatPreciseOffset } from '../../utils/formatOffset';

const MARK_BUTTON_HEIGHT_RATIO = 0.11;

interface MarkButtonsProps {
  tags: Tag[];
  controller: PlaybackController;
  /** The latest mark that was added, if this video holds it. */
  lastMark: PositionedMark | undefined;
  onMark: (positionMs: number, tagId: string | null) => void;
}

export default function MarkButtons({
  tags,
  controller,
  lastMark,
  onMark,
}: MarkButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useSafeAreaFrame();
  const getTagAppearance = useTagAppearance();
  const touchDownPositionMsRef = useRef<number | null>(null);
  const lastMarkText =
    lastMark &&
    t('videoMarking.lastMark', {
      name: getTagAppearance(tags.find(({ id }) => id === lastMark.tagId)).name,
      time: formatPreciseOffset(lastMark.offsetMs),
    });
  useAnnouncement(lastMarkText);

  // The position is taken at touch-down and stored at release, since a touch can become a scroll.
  function storePosition(): void {
    touchDownPositionMsRef.current = controller.getCurrentPositionMs();
  }

  // A screen reader's activation has no touch-down.
  function storeMark(tagId: string | null): void {
    onMark(
      touchDownPositionMsRef.current ?? controller.getCurrentPositionMs(),
      tagId,
    );
    touchDownPositionMsRef.current = null;
  }

  return (
    <>
      <Touchable
        aria-label={t('videoMarking.mark')}
        onPressIn={storePosition}
        onPress={() => storeMark(null)}
        style={[
          styles.markButton,
          { minHeight: height * MARK_BUTTON_HEIGHT_RATIO },
        ]}
      >
        <AppText variant="display" color="onMark">
          {t('videoMarking.mark')}
        </AppText>
        <AppText variant="caption" color="onMark" isTabular isCentered>
          {lastMarkText ?? t('videoMarking.hint')}
        </AppText>
      </Touchable>
      <View style={styles.tags}>
        {tags.map(({ id, name, colorHex }) => (
          <Touchable
            key={id}
            aria-label={t('videoMarking.markWithTag', { name })}
            onPressIn={storePosition}
            onPress={() => storeMark(id)}
            style={[
              styles.tagButton,
              { backgroundColor: getTintColor(colorHex) },
            ]}
          >
            <ColorDot colorHex={colorHex} />
            <AppText variant="label" numberOfLines={1} style={styles.tagName}>
              {name}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    markButton: {
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.sm,
      borderRadius: radius.sheet,
      backgroundColor: colors.mark,
    },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tagButton: {
      flexGrow: 1,
      minWidth: '30%',
      maxWidth: '100%',
      minHeight: MIN_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.sm,
      borderRadius: radius.video,
    },
    tagName: { flexShrink: 1 },
  }),
);
