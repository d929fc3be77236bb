import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { getSessionDurationMs } from '../sessions/rules';
import type { SessionSummary } from '../sessions/store';
import { formatCoarseDuration, formatDateTime } from '../utils/formatDate';

interface SessionTiming {
  durationMs: number;
  /** "Today, 10:02 · 52 min", with "Recording" instead of the duration until the session ends. */
  timingText: string;
}

export function useSessionTiming({
  session,
  summary,
}: SessionSummary): SessionTiming {
  const { t } = useTranslation();
  const { clock } = useServices();
  const durationMs = getSessionDurationMs(session, summary, clock.getTimeMs());
  const durationText =
    session.state === 'recording'
      ? t('common.recording')
      : formatCoarseDuration(durationMs);
  return {
    durationMs,
    timingText: [formatDateTime(session.startedAt, clock), durationText].join(
      t('common.separator'),
    ),
  };
}
