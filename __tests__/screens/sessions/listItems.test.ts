import {
  groupSessionsByDate,
  searchSessions,
} from '../../../src/screens/sessions/listItems';
import type { Session } from '../../../src/sessions/model';
import type { SessionSummary } from '../../../src/sessions/store';
import { EMPTY_MARK_SUMMARY } from '../../../src/sessions/summary';
import { createSessionFixture } from '../../../test/fixtures/records';

function createEntry(overrides: Partial<Session>): SessionSummary {
  return {
    session: createSessionFixture(overrides),
    summary: EMPTY_MARK_SUMMARY,
  };
}

describe('searchSessions', () => {
  const entry = createEntry({ name: 'Entraînement à Zürich' });

  it('ignores case, accents and word order', () => {
    expect(searchSessions([entry], 'ZURICH entrain')).toEqual([entry]);
  });

  it('requires every word', () => {
    expect(searchSessions([entry], 'zurich final')).toEqual([]);
  });

  it('keeps every session for a blank query', () => {
    expect(searchSessions([entry], '  ')).toEqual([entry]);
  });
});

describe('groupSessionsByDate', () => {
  it('inserts a heading for today, yesterday, the last 7 days and each earlier month', () => {
    // Times without an offset are local.
    const entries = [
      '2027-01-10T00:00',
      '2027-01-09T23:59',
      '2027-01-08T12:00',
      '2027-01-04T00:00',
      '2027-01-03T23:59',
      '2026-12-31T12:00',
    ].map(time =>
      createEntry({ name: time, startedAt: new Date(time).toISOString() }),
    );
    const items = groupSessionsByDate(entries, Date.parse('2027-01-10T10:00'));
    expect(
      items.map(item => (typeof item === 'string' ? item : item.session.name)),
    ).toEqual([
      'Today',
      '2027-01-10T00:00',
      'Yesterday',
      '2027-01-09T23:59',
      'Last 7 days',
      '2027-01-08T12:00',
      '2027-01-04T00:00',
      'January 2027',
      '2027-01-03T23:59',
      'December 2026',
      '2026-12-31T12:00',
    ]);
  });
});
