import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ChoiceChip from '../../components/ChoiceChip';
import type { PlaybackController } from '../../components/scrubPlayer/PlaybackController';
import Sheet from '../../components/Sheet';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useTagAppearance } from '../../hooks/useTagAppearance';
import { useUndoMark, useVideoMarker } from '../../hooks/useVideoMarker';
import type { ReelSource } from '../../reels/clipWindows';
import { spacing } from '../../theme';
import { formatPreciseOffset } from '../../utils/formatOffset';
import type { VideoRef } from '../../videos/model';

interface AddMarkActionProps {
  source: ReelSource;
  video: VideoRef;
  controller: PlaybackController;
  onAdded: (markId: string) => void;
}

/** Marks a missed moment at the playhead, with a tag chosen in a sheet. */
export default function AddMarkAction({
  source: { session, tags },
  video,
  controller,
  onAdded,
}: AddMarkActionProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const getTagAppearance = useTagAppearance();
  const [isOpen, setIsOpen] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const undoMark = useUndoMark();
  const markPosition = useVideoMarker(session, video, mark => {
    onAdded(mark.id);
    showSnackbar({
      text: t('reelAlign.markAdded'),
      action: { label: t('common.undo'), onPress: () => undoMark(mark) },
    });
  });

  function openSheet(): void {
    controller.pause();
    setPositionMs(controller.getState().positionMs);
    setIsOpen(true);
  }

  return (
    <>
      <Button
        label={t('reelAlign.addMark')}
        icon="bookmarkPlus"
        variant="text"
        isCompact
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('reelAlign.addMarkTitle', {
          time: formatPreciseOffset(positionMs),
        })}
      >
        <View style={styles.tags}>
          {[...tags, null].map(tag => {
            const { name, colorHex } = getTagAppearance(tag);
            return (
              <ChoiceChip
                key={tag?.id ?? ''}
                role="button"
                label={name}
                colorHex={colorHex}
                onPress={() => {
                  setIsOpen(false);
                  markPosition(positionMs, tag?.id ?? null);
                }}
              />
            );
          })}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
