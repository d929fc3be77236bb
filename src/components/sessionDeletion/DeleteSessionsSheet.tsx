import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../sessions/model';
import ConfirmSheet from '../ConfirmSheet';
import Notice from '../Notice';

interface DeleteSessionsSheetProps {
  sessions: Session[];
  deleteSessions: (sessions: Session[]) => Promise<void>;
  onClose: () => void;
}

export default function DeleteSessionsSheet({
  sessions,
  deleteSessions,
  onClose,
}: DeleteSessionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useMutation({ mutationFn: deleteSessions });
  const count = sessions.length;
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('sessions.delete.title', { count })}
      message={t('sessions.delete.message', { count })}
      confirmLabel={t('sessions.delete.confirm', { count })}
      onConfirm={() => deletion.mutate(sessions)}
      isDestructive
      isBusy={deletion.isPending}
      hasWriteFailed={deletion.isError}
    >
      {sessions
        .filter(({ state }) => state === 'recording')
        .map(({ id, name, source }) => (
          <Notice
            key={id}
            tone="warning"
            title={t('sessions.delete.recording', { name })}
            message={t(`sessions.delete.recordingOn.${source}`)}
            isOnSurface
          />
        ))}
    </ConfirmSheet>
  );
}
