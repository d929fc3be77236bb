import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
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
    // Gesture Handler's Pressable, because the swipe around this row cancels it.
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      accessibilityActions={
        isSelecting ? [] : [{ name: 'delete', label: t('common.delete') }]
      }
      onAccessibilityAction={onDelete}
      {...pressProps}
    >
      {({ pressed }) => (
        <Card isSelected={isSelected} style={pressed && styles.pressed}>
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
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
