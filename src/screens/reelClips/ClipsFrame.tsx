import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import WizardFrame from '../../components/WizardFrame';
import { setReelStep } from '../../reels/edits';
import { formatDuration } from '../../utils/formatOffset';
import HeaderButton from './HeaderButton';
import type { ClipEditor } from './useClipEditor';

/** In a lower safe area, a footer would leave the list room for one clip. */
const MIN_HEIGHT_FOR_FOOTER = 680;

interface ClipsFrameProps {
  editor: ClipEditor;
  canContinue: boolean;
  /** Receives the height of the safe area that the content extends under. */
  children: (bottomInset: number) => ReactNode;
}

/** The header and footer of step 4. On a short screen Continue is in the header. */
export default function ClipsFrame({
  editor: { reel, includedClips, durationMs, excessClipCount, editReel },
  canContinue,
  children,
}: ClipsFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isShort =
    useSafeAreaFrame().height - insets.top - insets.bottom <
    MIN_HEIGHT_FOR_FOOTER;

  const continueToExport = () => {
    editReel(draft => setReelStep(draft, 5));
    navigation.navigate('ReelExport', { reelId: reel.id });
  };

  const continueProps = {
    label: t('common.continue'),
    disabled: !canContinue,
    onPress: continueToExport,
  };
  const excessWarning = reel.targetDurationSec !== null &&
    excessClipCount > 0 && (
      <AppText
        variant="labelSmall"
        color="warning"
        isCentered
        aria-live="polite"
      >
        {t('reelClips.length.excess', {
          count: excessClipCount,
          seconds: reel.targetDurationSec,
        })}
      </AppText>
    );
  const footer = isShort ? (
    excessWarning
  ) : (
    <>
      {excessWarning}
      <Button {...continueProps} />
    </>
  );

  return (
    <WizardFrame
      step={4}
      headerActions={
        <>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            isTabular
            aria-live="polite"
            style={styles.total}
          >
            {t(isShort ? 'reelClips.stackedTotal' : 'reelClips.total', {
              clips: t('common.clipCount', { count: includedClips.length }),
              duration: formatDuration(durationMs),
            })}
          </AppText>
          {isShort && <HeaderButton {...continueProps} />}
        </>
      }
      footer={footer}
    >
      {children(footer ? 0 : insets.bottom)}
    </WizardFrame>
  );
}

const styles = StyleSheet.create({
  total: { marginRight: 12, textAlign: 'right' },
});
