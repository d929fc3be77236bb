import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useStorageProblems } from '../../hooks/useStorageProblems';
import type { SessionOverview } from '../../sessions/store';

export default function StorageNotices({
  overview,
}: {
  overview: UseQueryResult<SessionOverview>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { data: problems } = useStorageProblems();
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
