import type { ReactElement } from 'react';
import { useSession } from '../../hooks/useSessions';
import type { Tag } from '../../tags/model';
import TagGrid from './TagGrid';

interface LiveTagGridProps {
  sessionId: string;
  tags: Tag[];
  onTap: (tagId: string, touchDownMs: number) => void;
}

/** The tag grid with the session's current counts. */
export default function LiveTagGrid({
  sessionId,
  ...gridProps
}: LiveTagGridProps): ReactElement {
  const summary = useSession(sessionId).data?.summary;
  return (
    <TagGrid {...gridProps} markCountByTagId={summary?.markCountByTagId} />
  );
}
