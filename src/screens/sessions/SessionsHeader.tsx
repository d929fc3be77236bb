import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ScreenHeader from '../../components/ScreenHeader';
import type { SessionSummary } from '../../sessions/store';
import type { Selection } from './useSelection';

interface SessionsHeaderProps {
  selection: Selection;
  /** The sessions that match the search. */
  entries: SessionSummary[];
}

export default function SessionsHeader({
  selection,
  entries,
}: SessionsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const renderAction = (label: string, sessionIds: string[]) =>
    entries.length > 0 && (
      <Button
        label={label}
        variant="text"
        isCompact
        onPress={() => selection.selectSessions(sessionIds)}
      />
    );
  if (!selection.isSelecting) {
    return (
      <ScreenHeader title={t('sessions.title')}>
        {renderAction(t('sessions.select'), [])}
      </ScreenHeader>
    );
  }
  const listedIds = entries.map(({ session }) => session.id);
  return (
    <ScreenHeader
      title={t('sessions.selectedCount', {
        count: selection.selectedSessions.length,
      })}
      leading={{
        icon: 'close',
        label: t('sessions.stopSelecting'),
        onPress: selection.stopSelecting,
      }}
    >
      {listedIds.every(selection.isSelected)
        ? renderAction(t('sessions.deselectAll'), [])
        : renderAction(t('sessions.selectAll'), listedIds)}
    </ScreenHeader>
  );
}
