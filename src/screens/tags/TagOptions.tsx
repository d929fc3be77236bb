import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ClipWindowSteppers from '../../components/ClipWindowSteppers';
import SettingRow from '../../components/SettingRow';
import Toggle from '../../components/Toggle';
import { useSettings } from '../../hooks/useSettings';
import type { TagDraft } from '../../operations/tagOperations';
import { DEFAULT_SETTINGS } from '../../settings/model';

interface TagOptionsProps {
  draft: TagDraft;
  canPutOnWatch: boolean;
  onChange: (changes: Partial<TagDraft>) => void;
}

export default function TagOptions({
  draft,
  canPutOnWatch,
  onChange,
}: TagOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { preSec, postSec } = useSettings().data ?? DEFAULT_SETTINGS;
  const hasOwnWindow = draft.preSec !== null || draft.postSec !== null;
  return (
    <View>
      <SettingRow
        label={t('tags.onWatch')}
        description={canPutOnWatch ? undefined : t('tags.watchLimit')}
      >
        <Toggle
          label={t('tags.onWatch')}
          isOn={draft.onWatch}
          isDisabled={!canPutOnWatch}
          onChange={onWatch => onChange({ onWatch })}
        />
      </SettingRow>
      <SettingRow
        label={t('tags.ownClipLength')}
        description={t('tags.ownClipLengthHint')}
      >
        <Toggle
          label={t('tags.ownClipLength')}
          isOn={hasOwnWindow}
          onChange={isOn =>
            onChange(
              isOn ? { preSec, postSec } : { preSec: null, postSec: null },
            )
          }
        />
      </SettingRow>
      {hasOwnWindow && (
        <ClipWindowSteppers
          preSec={draft.preSec ?? preSec}
          postSec={draft.postSec ?? postSec}
          onChange={onChange}
        />
      )}
    </View>
  );
}
