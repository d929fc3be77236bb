import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import SessionSummaryView from '../../components/SessionSummaryView';
import type { SessionSummary } from '../../sessions/store';

interface SessionRowProps {
  entry: SessionSummary;
  isSelecting: boolean;
  isSelected: boolean;
  onPress: () => void;
  onLongPress: () => void;
  /** The screen reader's alternative to the swipe. */
  onDelete: () => void;
}

export default function SessionRow({
  entry,
  isSelecting,
  isSelected,
  onDelete,
  ...pressProps
}: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      accessibilityActions={
        isSelecting ? [] : [{ name: 'delete', label: t('common.delete') }]
      }
      onAccessibilityAction={onDelete}
      isSelected={isSelected}
      {...pressProps}
    >
      <SessionSummaryView
        entry={entry}
        leading={
          isSelecting && (
            <Icon
              name={isSelected ? 'checkCircle' : 'circle'}
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
            />
          )
        }
      />
    </Card>
  );
}
