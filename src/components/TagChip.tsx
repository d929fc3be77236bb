import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useTagAppearance,
  type TagAppearance,
} from '../hooks/useTagAppearance';
import { getTintColor, radius, spacing } from '../theme';
import AppText from './AppText';
import ColorDot from './ColorDot';

/** A tag's name on its color. Without a tag it reads "Untagged". */
export default memo(function TagChip({
  tag,
}: {
  tag: TagAppearance | null | undefined;
}): ReactElement {
  const { name, colorHex } = useTagAppearance()(tag);
  return (
    <View
      testID="tag-chip"
      style={[styles.chip, { backgroundColor: getTintColor(colorHex) }]}
    >
      <ColorDot colorHex={colorHex} />
      <AppText variant="labelSmall" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  name: { flexShrink: 1 },
});
