import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import WizardFrame from '../../components/WizardFrame';

const REASONS = {
  empty: { icon: 'film', textKey: 'reelExport.empty', route: 'ReelClips' },
  unchecked: {
    icon: 'crosshair',
    textKey: 'reelClips.problems.unchecked',
    route: 'ReelAlign',
  },
} as const;

interface ExportBlockedProps {
  reelId: string;
  reason: keyof typeof REASONS;
}

/** Says why the draft cannot be exported, and leads back to the step with the remedy. */
export default function ExportBlocked({
  reelId,
  reason,
}: ExportBlockedProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, textKey, route } = REASONS[reason];
  return (
    <WizardFrame step={5}>
      <EmptyState
        icon={icon}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      >
        <Button
          label={t(`${textKey}.action`)}
          variant="tonal"
          onPress={() =>
            navigation.dispatch(StackActions.popTo(route, { reelId }))
          }
        />
      </EmptyState>
    </WizardFrame>
  );
}
