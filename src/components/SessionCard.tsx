import type { ReactElement } from 'react';
import type { SessionSummary } from '../sessions/store';
import Card from './Card';
import SessionSummaryView from './SessionSummaryView';

/** The height at the default text size, for skeletons. */
export const SESSION_CARD_HEIGHT = 98;

interface SessionCardProps {
  entry: SessionSummary;
  onPress?: () => void;
}

export default function SessionCard({
  entry,
  onPress,
}: SessionCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <SessionSummaryView entry={entry} />
    </Card>
  );
}
