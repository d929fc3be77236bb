import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import TagChip from '../../components/TagChip';
import Touchable from '../../components/Touchable';
import type { ReelSource } from '../../reels/clipWindows';
import type { Mark } from '../../sessions/model';
import { radius, spacing } from '../../theme';
import { formatPreciseOffset } from '../../utils/formatOffset';
import { listCoveredMarks } from '../../videos/coverage';
import type { VideoRef } from '../../videos/model';

const ROW_HEIGHT = 56;
const MAX_LIST_HEIGHT_RATIO = 0.6;

interface MarkListSheetProps {
  source: ReelSource;
  video: VideoRef;
  selectedIndex: number;
  onSelect: (markId: string) => void;
  onClose: () => void;
}

/** Every mark of the session, since a wrong clock can put the video's own marks outside it. */
export default function MarkListSheet({
  source: { session, marks, tags },
  video,
  selectedIndex,
  onSelect,
  onClose,
}: MarkListSheetProps): ReactElement {
  const { t } = useTranslation();
  const maxHeight = useSafeAreaFrame().height * MAX_LIST_HEIGHT_RATIO;
  const coveredMarks = new Set(listCoveredMarks(video, session, marks));

  const renderMark = ({ item: mark, index }: { item: Mark; index: number }) => {
    const isSelected = index === selectedIndex;
    const details = [
      coveredMarks.has(mark) ? '' : t('reelAlign.marks.notCovered'),
      mark.note,
    ].filter(Boolean);
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onClose();
          onSelect(mark.id);
        }}
        style={styles.row}
      >
        <Icon
          name={isSelected ? 'checkCircle' : 'circle'}
          size={22}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
        />
        <View style={styles.text}>
          <TagChip tag={tags.find(({ id }) => id === mark.tagId)} />
          {details.length > 0 && (
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
            >
              {details.join(t('common.separator'))}
            </AppText>
          )}
        </View>
        <AppText variant="label" isTabular>
          {formatPreciseOffset(mark.offsetMs)}
        </AppText>
      </Touchable>
    );
  };

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('reelAlign.marks.title')}
      hasNestedList
    >
      <View
        role="radiogroup"
        style={{ height: Math.min(marks.length * ROW_HEIGHT, maxHeight) }}
      >
        <FlashList
          data={marks}
          keyExtractor={({ id }) => id}
          renderItem={renderMark}
          initialScrollIndex={Math.max(0, selectedIndex - 2)}
          renderScrollComponent={ScrollView}
          nestedScrollEnabled
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  text: { flex: 1, gap: 2 },
});
