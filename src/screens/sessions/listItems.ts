import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { i18n } from '../../i18n';
import type { SessionSummary } from '../../sessions/store';

/** A group's heading, or a session. */
export type ListItem = string | SessionSummary;

interface DateGroup {
  heading: string;
  startMs: number;
}

function removeCaseAndAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the sessions whose name contains every word of `query`. */
export function searchSessions(
  entries: SessionSummary[],
  query: string,
): SessionSummary[] {
  const words = removeCaseAndAccents(query).match(/\S+/g);
  if (words === null) {
    return entries;
  }
  return entries.filter(({ session }) => {
    const name = removeCaseAndAccents(session.name);
    return words.every(word => name.includes(word));
  });
}

function getDateGroup(timeMs: number, nowMs: number): DateGroup {
  const getDayStartMs = (ageDays: number) =>
    startOfDay(subDays(nowMs, ageDays)).getTime();
  const recentGroups = [
    { heading: i18n.t('common.today'), startMs: getDayStartMs(0) },
    { heading: i18n.t('common.yesterday'), startMs: getDayStartMs(1) },
    { heading: i18n.t('sessions.group.lastWeek'), startMs: getDayStartMs(6) },
  ];
  return (
    recentGroups.find(({ startMs }) => timeMs >= startMs) ?? {
      heading: format(timeMs, i18n.t('sessions.group.monthPattern')),
      startMs: startOfMonth(timeMs).getTime(),
    }
  );
}

/** Inserts a heading before each day, week or month. `entries` must be sorted latest first. */
export function groupSessionsByDate(
  entries: SessionSummary[],
  nowMs: number,
): ListItem[] {
  const items: ListItem[] = [];
  let groupStartMs = Infinity;
  for (const entry of entries) {
    const timeMs = Date.parse(entry.session.startedAt);
    if (timeMs < groupStartMs) {
      const group = getDateGroup(timeMs, nowMs);
      items.push(group.heading);
      groupStartMs = group.startMs;
    }
    items.push(entry);
  }
  return items;
}
