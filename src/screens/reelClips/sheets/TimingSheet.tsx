import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import SecondsStepper from '../../../components/SecondsStepper';
import Sheet from '../../../components/Sheet';
import { setReelFields } from '../../../reels/edits';
import type { EditorSheetProps } from './EditorSheets';
import TitleAction from './TitleAction';

const FIELDS = ['preSec', 'postSec'] as const;

export default function TimingSheet({
  editor: { reel, editReel },
  ...sheetProps
}: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      title={t('reelClips.tools.timing')}
      titleAction={
        <TitleAction label={t('common.done')} onPress={sheetProps.onClose} />
      }
    >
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
    </Sheet>
  );
}
