import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import SecondsStepper from '../../../components/SecondsStepper';
import { setReelFields } from '../../../reels/edits';
import type { EditorSheetProps } from './EditorSheets';
import ToolSheet from './ToolSheet';

const FIELDS = ['preSec', 'postSec'] as const;

export default function TimingSheet({
  editor: { reel, editReel },
  ...sheetProps
}: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ToolSheet {...sheetProps} title={t('reelClips.tools.timing')}>
      <View>
        {FIELDS.map(field => (
          <SecondsStepper
            key={field}
            label={t(`reelClips.timing.${field}`)}
            valueSec={reel[field]}
            onChange={valueSec =>
              editReel(draft => setReelFields(draft, { [field]: valueSec }))
            }
          />
        ))}
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('reelClips.timing.message')}
      </AppText>
    </ToolSheet>
  );
}
