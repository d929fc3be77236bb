import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { setTargetDuration } from '../../../reels/edits';
import { TARGET_DURATIONS_SEC } from '../../../reels/model';
import { spacing } from '../../../theme';
import { formatDuration } from '../../../utils/formatOffset';
import type { ClipEditor } from '../useClipEditor';
import type { EditorSheetProps } from './EditorSheet';
import OptionTile from './OptionTile';
import ToolSheet from './ToolSheet';

interface LengthSheetProps extends EditorSheetProps {
  onOpenTags: () => void;
}

export default function LengthSheet({
  editor,
  onOpenTags,
  ...sheetProps
}: LengthSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ToolSheet
      {...sheetProps}
      title={t('reelClips.length.title')}
      footer={
        editor.excessClipCount > 0 && (
          <Button
            label={t('reelClips.length.excludeByTag')}
            icon="tag"
            variant="tonal"
            isCompact
            onPress={onOpenTags}
          />
        )
      }
    >
      <View role="radiogroup" style={styles.row}>
        {TARGET_DURATIONS_SEC.map(durationSec => (
          <OptionTile
            key={durationSec}
            label={t('common.seconds', { value: durationSec })}
            isSelected={durationSec === editor.reel.targetDurationSec}
            onPress={() =>
              editor.editReel(reel => setTargetDuration(reel, durationSec))
            }
          />
        ))}
      </View>
      <LengthStatus editor={editor} />
    </ToolSheet>
  );
}

function LengthStatus({ editor }: { editor: ClipEditor }): ReactElement {
  const { t } = useTranslation();
  const { excessClipCount: count, editReel } = editor;
  const seconds = editor.reel.targetDurationSec;
  const duration = formatDuration(editor.durationMs);
  const current = t('reelClips.length.current', { duration });
  if (seconds === null) {
    return (
      <Notice
        isOnSurface
        tone="info"
        title={current}
        message={t('reelClips.length.message')}
      />
    );
  }
  const action = {
    label: t('common.undo'),
    onPress: () => editReel(reel => setTargetDuration(reel, null)),
  };
  return count > 0 ? (
    <Notice
      isOnSurface
      tone="warning"
      title={t('reelClips.length.excess', { count, seconds })}
      message={t('reelClips.length.excessMessage', { duration })}
      action={action}
    />
  ) : (
    <Notice
      isOnSurface
      tone="success"
      title={t('reelClips.length.fitted', { seconds })}
      message={current}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
