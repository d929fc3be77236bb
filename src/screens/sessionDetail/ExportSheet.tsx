import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ReadError from '../../components/ReadError';
import Sheet from '../../components/Sheet';
import Skeleton from '../../components/Skeleton';
import { useExportSource } from '../../hooks/useExports';
import ExportOptions from './ExportOptions';

/** The list tiles, the second group's heading and its rows. */
const SKELETON_HEIGHTS = [96, 50, 256];

interface ExportSheetProps {
  sessionId: string;
  isOpen: boolean;
  onClose: () => void;
}

export default function ExportSheet({
  sessionId,
  isOpen,
  onClose,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('exportSheet.title')}>
      <ExportSheetContent sessionId={sessionId} />
    </Sheet>
  );
}

// A closed sheet does not mount its content, so it reads nothing.
function ExportSheetContent({
  sessionId,
}: {
  sessionId: string;
}): ReactElement {
  const { t } = useTranslation();
  const result = useExportSource(sessionId);
  switch (result.status) {
    case 'loading':
      return <Skeleton heights={SKELETON_HEIGHTS} />;
    case 'error':
      return <ReadError onRetry={result.refetch} />;
    case 'missing':
      return <EmptyState icon="info" title={t('exportSheet.missing')} />;
    case 'ready':
      return result.source.marks.length === 0 ? (
        <EmptyState
          icon="bookmark"
          title={t('exportSheet.empty.title')}
          message={t('exportSheet.empty.message')}
        />
      ) : (
        <ExportOptions defaultSource={result.source} />
      );
  }
}
