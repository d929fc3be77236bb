import fc from 'fast-check';
import SrtParser from 'srt-parser-2';
import type { ExportSource } from '../../src/exports/ExportSource';
import { formatSrt } from '../../src/exports/srt';
import type { Mark } from '../../src/sessions/model';
import { DEFAULT_SETTINGS } from '../../src/settings/model';
import {
  createExportSourceFixture,
  createGoalMark,
  createVideoAt,
  LATE_OFFSET_MS,
  SPECIAL_NOTE,
} from '../../test/fixtures/exportSource';
import { createMarksAt } from '../../test/fixtures/reelSource';

function readCues(marks: Mark[], overrides: Partial<ExportSource> = {}) {
  return new SrtParser().fromSrt(
    formatSrt(createExportSourceFixture({ marks, ...overrides })),
  );
}

describe('formatSrt', () => {
  it('numbers the cues from 1 and spans each clip window', () => {
    expect(
      readCues([createGoalMark(20_000), createGoalMark(LATE_OFFSET_MS, '=1')]),
    ).toMatchObject([
      { id: '1', startSeconds: 15, endSeconds: 23, text: 'Goal' },
      { id: '2', startSeconds: 3718.4, endSeconds: 3726.4, text: 'Goal: =1' },
    ]);
  });

  it('gives a mark without a tag or note a non-empty text', () => {
    expect(readCues(createMarksAt(20))).toMatchObject([{ text: 'Mark' }]);
  });

  it('writes a note without blank lines or markup', () => {
    expect(readCues([createGoalMark(20_000, SPECIAL_NOTE)])).toMatchObject([
      { text: 'Goal: Léa\'s "lob", 2 ＜ 3 & 4 ＞ 1 決勝 🥅' },
    ]);
  });

  it('ends a cue no later than the next mark', () => {
    expect(readCues(createMarksAt(20, 22))).toMatchObject([
      { startSeconds: 15, endSeconds: 22 },
      { startSeconds: 22, endSeconds: 25 },
    ]);
  });

  it('puts marks less than 1 s apart in one cue', () => {
    expect(
      readCues([createGoalMark(20_000), ...createMarksAt(20.5)]),
    ).toMatchObject([
      { startSeconds: 15, endSeconds: 23.5, text: 'Goal\nMark' },
    ]);
  });

  describe('for any marks and window', () => {
    const cases = fc
      .tuple(
        fc.uniqueArray(fc.nat(40), { maxLength: 15 }),
        fc.nat(6),
        fc.nat(6),
      )
      .map(([steps, preSec, postSec]) => {
        const marks = steps
          .sort((a, b) => a - b)
          .map(step => createGoalMark(step * 500, `(${step})`));
        const cues = readCues(marks, {
          settings: { ...DEFAULT_SETTINGS, preSec, postSec },
          originVideo: createVideoAt(0, { durationMs: 20_000 }),
        });
        return { marks, cues };
      });

    it('writes non-empty cues that do not overlap', () => {
      fc.assert(
        fc.property(cases, ({ cues }) => {
          cues.forEach((cue, index) => {
            expect(cue.endSeconds).toBeGreaterThan(cue.startSeconds);
            expect(cue.startSeconds).toBeGreaterThanOrEqual(
              cues[index - 1]?.endSeconds ?? 0,
            );
          });
        }),
      );
    });

    it('shows each mark at its own time', () => {
      fc.assert(
        fc.property(cases, ({ marks, cues }) => {
          for (const { note, offsetMs } of marks) {
            const cue = cues.find(({ text }) => text.includes(note));
            expect(cue?.startSeconds).toBeLessThanOrEqual(offsetMs / 1000);
            expect(cue?.endSeconds).toBeGreaterThanOrEqual(offsetMs / 1000);
          }
        }),
      );
    });
  });
});
