import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChoiceChip from '../../../components/ChoiceChip';
import type { TransitionId } from '../../../reels/model';
import { TRANSITION_ICONS } from '../transitionIcons';

interface JoinButtonProps {
  transitionId: TransitionId;
  /** Names the clip before the join. */
  clipLabel: string;
  onPress: () => void;
}

export default function JoinButton({
  transitionId,
  clipLabel,
  onPress,
}: JoinButtonProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`reelClips.transition.names.${transitionId}`);
  return (
    <View style={styles.row}>
      <ChoiceChip
        role="button"
        icon={TRANSITION_ICONS[transitionId]}
        label={name}
        accessibilityLabel={t('reelClips.transition.join', {
          clip: clipLabel,
          name,
        })}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center' } });
