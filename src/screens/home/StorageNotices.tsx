import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useSessionOverview } from '../../hooks/useSessions';
import { useStorageProblems } from '../../hooks/useStorageProblems';

export default function StorageNotices(): ReactElement | null {
  const { t } = useTranslation();
  const { data: problems } = useStorageProblems();
  const overview = useSessionOverview();
  if (overview.isError) {
    return (
      <Notice
        tone="error"
        title={t('home.readError')}
        message={t('common.readError.message')}
        action={{
          label: t('common.retry'),
          onPress: () => void overview.refetch(),
        }}
      />
    );
  }
  if (problems?.isNewerFormat) {
    return (
      <Notice
        tone="error"
        title={t('home.newerFormat.title')}
        message={t('home.newerFormat.message')}
      />
    );
  }
  if (problems && problems.skippedRecordCount > 0) {
    return (
      <Notice
        tone="warning"
        title={t('home.skippedRecords.title', {
          count: problems.skippedRecordCount,
        })}
        message={t('home.skippedRecords.message')}
      />
    );
  }
  return null;
}
