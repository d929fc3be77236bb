import { useState } from 'react';
import type { Session } from '../../sessions/model';
import type { SessionSummary } from '../../sessions/store';

export interface Selection {
  isSelecting: boolean;
  /** Only those that still exist. */
  selectedSessions: Session[];
  isSelected: (sessionId: string) => boolean;
  /** Starts select mode with exactly these sessions. */
  selectSessions: (sessionIds: string[]) => void;
  /** Starts select mode when it is off. */
  toggleSession: (sessionId: string) => void;
  stopSelecting: () => void;
}

export function useSelection(entries: SessionSummary[] = []): Selection {
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
  const isSelected = (sessionId: string) =>
    selectedIds?.has(sessionId) ?? false;
  return {
    isSelecting: selectedIds !== null,
    selectedSessions: entries
      .map(({ session }) => session)
      .filter(({ id }) => isSelected(id)),
    isSelected,
    selectSessions: sessionIds => setSelectedIds(new Set(sessionIds)),
    toggleSession: sessionId =>
      setSelectedIds(previousIds => {
        const newIds = new Set(previousIds);
        if (!newIds.delete(sessionId)) {
          newIds.add(sessionId);
        }
        return newIds;
      }),
    stopSelecting: () => setSelectedIds(null),
  };
}
