import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Settings } from '../settings/model';
import SecondsStepper from './SecondsStepper';

type ClipWindowSeconds = Pick<Settings, 'preSec' | 'postSec'>;

interface ClipWindowSteppersProps extends ClipWindowSeconds {
  onChange: (changes: Partial<ClipWindowSeconds>) => void;
}

export default function ClipWindowSteppers({
  preSec,
  postSec,
  onChange,
}: ClipWindowSteppersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SecondsStepper
        label={t('common.preSec')}
        valueSec={preSec}
        onChange={valueSec => onChange({ preSec: valueSec })}
      />
      <SecondsStepper
        label={t('common.postSec')}
        valueSec={postSec}
        onChange={valueSec => onChange({ postSec: valueSec })}
      />
    </View>
  );
}
