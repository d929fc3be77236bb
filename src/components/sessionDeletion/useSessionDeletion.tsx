import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useRetryableWrite } from '../../hooks/useRetryableWrite';
import { useDeleteSessions, useRestoreSessions } from '../../hooks/useSessions';
import type { Session } from '../../sessions/model';
import DeleteSessionsSheet from './DeleteSessionsSheet';

interface SessionDeletion {
  /** Deletes one ended session at once. Asks first for several, or for a recording one. */
  requestDeletion: (sessions: Session[]) => void;
  confirmationSheet: ReactNode;
}

/** Every deletion is followed by an offer to undo it. */
export function useSessionDeletion(onDeleted: () => void): SessionDeletion {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const deleteSessions = useDeleteSessions().mutateAsync;
  const restoreSessions = useRetryableWrite(useRestoreSessions().mutateAsync);
  const [sessionsToConfirm, setSessionsToConfirm] = useState<Session[]>();

  async function deleteWithUndo(sessions: Session[]): Promise<void> {
    const sessionIds = sessions.map(({ id }) => id);
    await deleteSessions(sessionIds);
    setSessionsToConfirm(undefined);
    showSnackbar({
      text: t('sessions.delete.done', {
        count: sessions.length,
        name: sessions[0]?.name ?? '',
      }),
      action: {
        label: t('common.undo'),
        onPress: () => restoreSessions(sessionIds),
      },
    });
    onDeleted();
  }
  const deleteWithRetry = useRetryableWrite(deleteWithUndo);

  return {
    requestDeletion(sessions) {
      if (sessions.length === 1 && sessions[0]?.state === 'ended') {
        deleteWithRetry(sessions);
      } else {
        setSessionsToConfirm(sessions);
      }
    },
    confirmationSheet: sessionsToConfirm && (
      <DeleteSessionsSheet
        sessions={sessionsToConfirm}
        deleteSessions={deleteWithUndo}
        onClose={() => setSessionsToConfirm(undefined)}
      />
    ),
  };
}
