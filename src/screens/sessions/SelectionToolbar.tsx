import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import type { Session } from '../../sessions/model';
import MergeSheet from './MergeSheet';
import type { Selection } from './useSelection';

interface SelectionToolbarProps {
  selection: Selection;
  onDelete: (sessions: Session[]) => void;
}

export default function SelectionToolbar({
  selection: { selectedSessions, stopSelecting },
  onDelete,
}: SelectionToolbarProps): ReactElement {
  const { t } = useTranslation();
  const [idsToMerge, setIdsToMerge] = useState<string[] | null>(null);
  const canMerge = selectedSessions.length >= 2;

  // The search field's keyboard would cover the toolbar.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <>
      {!canMerge && (
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {t('sessions.mergeHint')}
        </AppText>
      )}
      <ButtonRow>
        <Button
          label={t('common.delete')}
          icon="trash"
          variant="dangerTonal"
          disabled={selectedSessions.length === 0}
          onPress={() => onDelete(selectedSessions)}
        />
        <Button
          label={t('sessions.merge.action')}
          icon="merge"
          disabled={!canMerge}
          onPress={() => setIdsToMerge(selectedSessions.map(({ id }) => id))}
        />
      </ButtonRow>
      {idsToMerge && (
        <MergeSheet
          sessionIds={idsToMerge}
          onMerged={stopSelecting}
          onClose={() => setIdsToMerge(null)}
        />
      )}
    </>
  );
}
