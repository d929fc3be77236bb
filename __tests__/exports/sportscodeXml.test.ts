import type { ExportSource } from '../../src/exports/ExportSource';
import { formatSportscodeXml } from '../../src/exports/sportscodeXml';
import {
  createExportSourceFixture,
  createGoalMark,
  LATE_OFFSET_MS,
  SPECIAL_NOTE,
} from '../../test/fixtures/exportSource';
import {
  createMarkFixture,
  createTagFixture,
} from '../../test/fixtures/records';
import { parseXml } from '../../test/parseXml';

/** Returns the text of each child, for every element named `tagName`. */
function readElements(
  tagName: string,
  overrides: Partial<ExportSource>,
): Record<string, string | null>[] {
  const document = parseXml(
    formatSportscodeXml(createExportSourceFixture(overrides)),
  );
  return Array.from(document.getElementsByTagName(tagName), element =>
    Object.fromEntries(
      Array.from(element.getElementsByTagName('*'), child => [
        child.tagName,
        child.textContent,
      ]),
    ),
  );
}

describe('formatSportscodeXml', () => {
  it('writes an instance per mark with its window in seconds', () => {
    const marks = [
      createGoalMark(20_000, '=Left foot'),
      createMarkFixture({ offsetMs: LATE_OFFSET_MS }),
    ];
    expect(readElements('instance', { marks })).toEqual([
      {
        ID: '1',
        start: '15.000',
        end: '23.000',
        code: 'Goal',
        free_text: '=Left foot',
      },
      { ID: '2', start: '3718.400', end: '3726.400', code: 'Untagged' },
    ]);
  });

  it('keeps overlapping windows as separate instances', () => {
    const marks = [createGoalMark(20_000), createGoalMark(21_000)];
    expect(readElements('instance', { marks })).toHaveLength(2);
  });

  it('writes a row per used tag in tag order, with Untagged last', () => {
    const tags = [
      createTagFixture({ order: 2 }),
      createTagFixture({ id: 'tag-skill', name: 'Skill', order: 1 }),
      createTagFixture({ id: 'tag-save', name: 'Save', order: 0 }),
    ];
    const marks = [
      createMarkFixture({ offsetMs: 0 }),
      createGoalMark(1000),
      createMarkFixture({ tagId: 'tag-save' }),
    ];
    expect(readElements('row', { tags, marks })).toMatchObject([
      { sort_order: '1', code: 'Save' },
      { sort_order: '2', code: 'Goal' },
      { sort_order: '3', code: 'Untagged' },
    ]);
  });

  it('scales row colors to 16 bits', () => {
    const tags = [createTagFixture({ colorHex: '#FF8000' })];
    expect(
      readElements('row', { tags, marks: [createGoalMark(0)] }),
    ).toMatchObject([{ R: '65535', G: '32896', B: '0' }]);
  });

  describe('with markup characters in a tag and a note', () => {
    const overrides = {
      tags: [createTagFixture({ name: 'Pick & roll' })],
      marks: [createGoalMark(0, SPECIAL_NOTE)],
    };

    it('substitutes fullwidth forms and keeps other text', () => {
      expect(readElements('instance', overrides)).toMatchObject([
        {
          code: 'Pick ＆ roll',
          free_text: 'Léa\'s "lob", 2 ＜ 3 ＆ 4 ＞ 1 決勝 🥅',
        },
      ]);
    });

    it('writes no entity', () => {
      expect(
        formatSportscodeXml(createExportSourceFixture(overrides)),
      ).not.toContain('&');
    });
  });

  it('replaces characters that XML forbids', () => {
    const marks = [createGoalMark(0, 'a\u0000b\u001Bc\uD83Ed\uFFFFe')];
    expect(readElements('instance', { marks })).toMatchObject([
      { free_text: 'a b c d e' },
    ]);
  });
});
