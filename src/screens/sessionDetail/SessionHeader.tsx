import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import ScreenHeader from '../../components/ScreenHeader';
import { useSessionDeletion } from '../../components/sessionDeletion/useSessionDeletion';
import TextEditSheet from '../../components/TextEditSheet';
import { useRenameSession } from '../../hooks/useSessions';
import { MAX_SESSION_NAME_LENGTH, type Session } from '../../sessions/model';
import { getDefaultSessionName } from '../../sessions/rules';
import ExportSheet from './ExportSheet';

interface SessionHeaderProps {
  session: Session;
  hasTitle: boolean;
}

/** The top bar, with the actions on the whole session and their sheets. */
export default memo(function SessionHeader({
  session,
  hasTitle,
}: SessionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renameSession = useRenameSession().mutateAsync;
  const deletion = useSessionDeletion(() => navigation.goBack());
  const [openSheet, setOpenSheet] = useState<'rename' | 'export' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ScreenHeader title={hasTitle ? session.name : undefined}>
        <IconButton
          icon="trash"
          label={t('sessionDetail.delete')}
          onPress={() => deletion.requestDeletion([session])}
        />
        <IconButton
          icon="edit"
          label={t('sessionDetail.rename')}
          onPress={() => setOpenSheet('rename')}
        />
        <IconButton
          icon="share"
          label={t('sessionDetail.export')}
          onPress={() => setOpenSheet('export')}
        />
      </ScreenHeader>
      {deletion.confirmationSheet}
      {openSheet === 'rename' && (
        <TextEditSheet
          title={t('sessionDetail.rename')}
          label={t('sessionDetail.name')}
          initialText={session.name}
          placeholder={getDefaultSessionName(session)}
          maxLength={MAX_SESSION_NAME_LENGTH}
          saveText={name => renameSession({ sessionId: session.id, name })}
          onClose={closeSheet}
        />
      )}
      <ExportSheet
        sessionId={session.id}
        isOpen={openSheet === 'export'}
        onClose={closeSheet}
      />
    </>
  );
});
