import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import WizardProgress, { type WizardStep } from './WizardProgress';

interface WizardFrameProps {
  step: WizardStep;
  headerActions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The screen of one step of the reel wizard, with its title and progress. */
export default function WizardFrame({
  step,
  headerActions,
  footer,
  children,
}: WizardFrameProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <>
      <ScreenHeader title={t(`wizardFrame.step${step}.title`)}>
        {headerActions}
      </ScreenHeader>
      <WizardProgress step={step} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
