import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ColorDot from '../../components/ColorDot';
import Icon from '../../components/Icon';
import Toggle from '../../components/Toggle';
import Touchable from '../../components/Touchable';
import type { Tag } from '../../tags/model';
import { spacing } from '../../theme';

export const TAG_ROW_HEIGHT = 64;

interface TagRowProps {
  tag: Tag;
  markCount: number | undefined;
  onEdit: () => void;
  onMove: (indexDelta: number) => void;
  onWatchChange: (onWatch: boolean) => void;
}

export default function TagRow({
  tag,
  markCount,
  onEdit,
  onMove,
  onWatchChange,
}: TagRowProps): ReactElement {
  const { t } = useTranslation();
  const countText =
    markCount === undefined
      ? t('common.loading')
      : t('common.markCount', { count: markCount });
  return (
    <>
      <Touchable
        aria-label={t('tags.editNamedTag', { name: tag.name })}
        accessibilityHint={countText}
        accessibilityActions={[
          { name: 'moveUp', label: t('tags.moveUp') },
          { name: 'moveDown', label: t('tags.moveDown') },
        ]}
        onAccessibilityAction={event =>
          onMove(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={onEdit}
        style={styles.content}
      >
        <ColorDot colorHex={tag.colorHex} size={32} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={1}>
            {tag.name}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {countText}
            {tag.preSec !== null &&
              tag.postSec !== null &&
              t('common.separator') +
                t('common.clipWindow', {
                  preSec: tag.preSec,
                  postSec: tag.postSec,
                })}
          </AppText>
        </View>
        <Icon name="watch" size={18} color="onSurfaceVariant" />
      </Touchable>
      <Toggle
        label={t('tags.namedOnWatch', { name: tag.name })}
        isOn={tag.onWatch}
        onChange={onWatchChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: TAG_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  text: { flex: 1 },
});
