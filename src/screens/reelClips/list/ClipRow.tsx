import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Clip } from '../../../reels/model';
import { spacing } from '../../../theme';
import ClipCard, { type ClipCardProps } from './ClipCard';
import JoinButton from './JoinButton';

interface ClipRowProps extends ClipCardProps {
  hasJoin: boolean;
  onOpenJoin: (clip: Clip) => void;
}

function ClipRow({
  hasJoin,
  onOpenJoin,
  ...cardProps
}: ClipRowProps): ReactElement {
  const { actions, clip } = cardProps;
  return (
    <View style={!hasJoin && styles.withoutJoin}>
      <ClipCard {...cardProps} />
      {hasJoin && (
        <JoinButton
          transitionId={clip.transitionId}
          clipLabel={actions.getClipLabel(clip)}
          onPress={() => onOpenJoin(clip)}
        />
      )}
    </View>
  );
}

// Each edit derives every clip again, so props are compared by value.
export default memo(
  ClipRow,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

const styles = StyleSheet.create({
  withoutJoin: { paddingBottom: spacing.sm },
});
