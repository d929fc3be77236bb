import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { useIsScreenTall } from '../../hooks/useIsScreenTall';
import type { ReelSource } from '../../reels/clipWindows';
import { formatDateTime } from '../../utils/formatDate';
import { formatTimestamp } from '../../utils/formatTimestamp';
import { getAlignmentStatus } from '../../videos/coverage';
import { computeAlignedStartMs, type VideoRef } from '../../videos/model';

interface AlignmentNoticeProps {
  source: ReelSource;
  video: VideoRef;
  coveredCount: number;
}

/** Says where the alignment came from, how many marks it covers and what is left to do. */
export default function AlignmentNotice({
  source: { session, marks },
  video,
  coveredCount,
}: AlignmentNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const isScreenTall = useIsScreenTall();
  const status = getAlignmentStatus(video, session);
  const values = {
    source: t(`reelAlign.source.${video.startTimeSource ?? 'estimate'}`),
    coverage: t('reelAlign.coverage', { coveredCount, count: marks.length }),
    time: formatDateTime(
      formatTimestamp(computeAlignedStartMs(video, session.startedAt)),
      clock,
    ),
  };

  function createWarning(
    key:
      'noMarks' | 'noStartTime' | 'anotherTime' | 'uncovered' | 'unconfirmed',
  ): ComponentProps<typeof Notice> {
    const messageKey = key === 'unconfirmed' && video.isEdited ? 'edited' : key;
    return {
      tone: 'warning',
      title: t(`reelAlign.status.${key}`),
      message: t(`reelAlign.status.${messageKey}Message`, values),
    };
  }

  function getNoticeProps(): ComponentProps<typeof Notice> {
    if (marks.length === 0) {
      return createWarning('noMarks');
    }
    if (status === 'noStartTime' || status === 'anotherTime') {
      return createWarning(status);
    }
    if (coveredCount === 0) {
      return createWarning('uncovered');
    }
    if (status === 'unconfirmed') {
      return createWarning(status);
    }
    return {
      tone: 'success',
      title: t(`reelAlign.status.${status}`, values),
      message: values.coverage,
    };
  }

  return <Notice {...getNoticeProps()} isCompact={!isScreenTall} />;
}
