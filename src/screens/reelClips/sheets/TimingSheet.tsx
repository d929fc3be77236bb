import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ClipWindowSteppers from '../../../components/ClipWindowSteppers';
import { setReelFields } from '../../../reels/edits';
import type { EditorSheetProps } from './EditorSheet';
import ToolSheet from './ToolSheet';

export default function TimingSheet({
  editor: { reel, editReel },
  ...sheetProps
}: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ToolSheet {...sheetProps} title={t('reelClips.tools.timing')}>
      <ClipWindowSteppers
        preSec={reel.preSec}
        postSec={reel.postSec}
        onChange={changes => editReel(draft => setReelFields(draft, changes))}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {t('reelClips.timing.message')}
      </AppText>
    </ToolSheet>
  );
}
