import fc from 'fast-check';
import parseChapters from 'get-youtube-chapters';
import type { ExportSource } from '../../src/exports/ExportSource';
import {
  findChaptersUnavailableReason,
  formatYoutubeChapters,
} from '../../src/exports/youtubeChapters';
import type { Mark } from '../../src/sessions/model';
import {
  createExportSourceFixture,
  createGoalMark,
  createVideoAt,
  LATE_OFFSET_MS,
  SPECIAL_NOTE,
} from '../../test/fixtures/exportSource';
import { createTagFixture } from '../../test/fixtures/records';
import { createMarksAt } from '../../test/fixtures/reelSource';

function readChapters(marks: Mark[], overrides: Partial<ExportSource> = {}) {
  return parseChapters(
    formatYoutubeChapters(createExportSourceFixture({ marks, ...overrides })),
  );
}

describe('formatYoutubeChapters', () => {
  it('opens at 0:00 and starts each chapter with its clip window', () => {
    expect(
      readChapters([
        createGoalMark(20_000),
        createGoalMark(LATE_OFFSET_MS, 'Header'),
      ]),
    ).toEqual([
      { start: 0, title: 'Start' },
      { start: 15, title: 'Goal' },
      { start: 3718, title: 'Goal: Header' },
    ]);
  });

  it('titles the opening chapter with a mark in its first 10 s', () => {
    expect(readChapters([createGoalMark(14_000)])).toEqual([
      { start: 0, title: 'Goal' },
    ]);
  });

  it('combines the distinct labels of marks less than 10 s apart', () => {
    const marks = [
      createGoalMark(20_000),
      createGoalMark(24_000),
      createGoalMark(29_000, 'Rebound'),
    ];
    expect(readChapters(marks).slice(1)).toEqual([
      { start: 15, title: 'Goal / Goal: Rebound' },
    ]);
  });

  it('starts the last chapter at least 10 s before the video ends', () => {
    const chapters = readChapters([createGoalMark(119_000)], {
      originVideo: createVideoAt(0),
    });
    expect(chapters[1]?.start).toBe(110);
  });

  it('writes a note on one line, without angle brackets', () => {
    expect(readChapters([createGoalMark(0, SPECIAL_NOTE)])[0]?.title).toBe(
      'Goal: Léa\'s "lob", 2 ＜ 3 & 4 ＞ 1 決勝 🥅',
    );
  });

  it('keeps every chapter at 10 s or longer for any marks', () => {
    const tags = [createTagFixture({ preSec: 30 })];
    const markArbitrary = fc.tuple(fc.nat(120_000), fc.boolean());
    fc.assert(
      fc.property(fc.array(markArbitrary, { maxLength: 20 }), entries => {
        const marks = entries
          .sort(([first], [second]) => first - second)
          .map(([offsetMs, isTagged]) => ({
            ...createGoalMark(offsetMs),
            tagId: isTagged ? 'tag-goal' : null,
          }));
        const chapters = readChapters(marks, {
          tags,
          originVideo: createVideoAt(0),
        });
        const durationsSec = chapters.map(
          ({ start }, index) => (chapters[index + 1]?.start ?? 120) - start,
        );
        expect(Math.min(...durationsSec)).toBeGreaterThanOrEqual(10);
      }),
    );
  });
});

describe('findChaptersUnavailableReason', () => {
  function findReason(marks: Mark[]) {
    return findChaptersUnavailableReason(createExportSourceFixture({ marks }));
  }

  it('accepts three chapters, counting the opening one', () => {
    expect(findReason(createMarksAt(15, 25))).toBeNull();
  });

  it('returns tooFewChapters when close marks leave two chapters', () => {
    expect(findReason(createMarksAt(20, 22, 24))).toBe('tooFewChapters');
  });

  it('returns chaptersTooLong beyond 5,000 bytes', () => {
    const marks = Array.from({ length: 9 }, (_, index) =>
      createGoalMark(index * 60_000, '決'.repeat(200)),
    );
    expect(findReason(marks)).toBe('chaptersTooLong');
  });
});
