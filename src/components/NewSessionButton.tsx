import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionSummary } from '../sessions/store';
import FloatingButton from './FloatingButton';

/** Opens Marking. It offers to continue when one of `entries` is recording on the phone. */
export default function NewSessionButton({
  entries = [],
}: {
  entries: SessionSummary[] | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPhoneRecording = entries.some(
    ({ session }) =>
      session.source === 'phone' && session.state === 'recording',
  );
  return (
    <FloatingButton
      label={t(isPhoneRecording ? 'home.resumeSession' : 'home.newSession')}
      icon="record"
      variant="mark"
      onPress={() => navigation.navigate('Marking')}
    />
  );
}
