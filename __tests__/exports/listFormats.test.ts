import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import {
  formatCsv,
  formatJson,
  formatTxt,
} from '../../src/exports/listFormats';
import type { Mark } from '../../src/sessions/model';
import {
  createExportSourceFixture,
  createGoalMark,
  LATE_OFFSET_MS,
  SPECIAL_NOTE,
} from '../../test/fixtures/exportSource';
import {
  createMarkFixture,
  createSessionFixture,
  createTagFixture,
} from '../../test/fixtures/records';

function createSource(...marks: Mark[]) {
  return createExportSourceFixture({ marks });
}

function parseCsv(text: string): Record<string, string>[] {
  return parse(text, { bom: true, columns: true });
}

describe('formatTxt', () => {
  it('writes the offset, tag and note of each mark on one line', () => {
    const source = createSource(
      createGoalMark(20_000, 'Left foot'),
      createGoalMark(75_000),
    );
    expect(formatTxt(source)).toBe('00:20 Goal Left foot\n01:15 Goal\n');
  });

  it('omits the tag of an untagged mark', () => {
    const source = createSource(createMarkFixture({ note: 'Chain rule' }));
    expect(formatTxt(source)).toBe('00:20 Chain rule\n');
  });

  it('truncates the offset and adds hours from one hour on', () => {
    const source = createSource(
      createGoalMark(3_599_999),
      createGoalMark(LATE_OFFSET_MS),
    );
    expect(formatTxt(source)).toBe('59:59 Goal\n1:02:03 Goal\n');
  });

  it('replaces line breaks with a space and keeps other text', () => {
    expect(formatTxt(createSource(createGoalMark(0, SPECIAL_NOTE)))).toBe(
      '00:00 Goal Léa\'s "lob", 2 < 3 & 4 > 1 決勝 🥅\n',
    );
  });
});

describe('formatCsv', () => {
  it('starts with a byte order mark and the exact header', () => {
    expect(formatCsv(createSource())).toBe(
      '\uFEFFsession,timestamp,offset,tag,note\r\n',
    );
  });

  it('writes a UTC timestamp and the offset in decimal seconds', () => {
    expect(
      parseCsv(formatCsv(createSource(createGoalMark(LATE_OFFSET_MS)))),
    ).toEqual([
      {
        session: 'Sunday five-a-side',
        timestamp: '2027-01-10T10:02:03.400Z',
        offset: '3723.4',
        tag: 'Goal',
        note: '',
      },
    ]);
  });

  it('leaves the tag of an untagged mark empty', () => {
    const [row] = parseCsv(formatCsv(createSource(createMarkFixture())));
    expect(row?.tag).toBe('');
  });

  it('round-trips commas, quotes, line breaks, accents and emoji', () => {
    const [row] = parseCsv(
      formatCsv(createSource(createGoalMark(0, SPECIAL_NOTE))),
    );
    expect(row?.note).toBe(SPECIAL_NOTE);
  });

  it('round-trips any note that does not start like a formula', () => {
    const unit = fc.constantFrom(...',;"\'\r\n\t =aé🥅');
    fc.assert(
      fc.property(fc.string({ unit }), text => {
        const note = `a${text}`;
        const rows = parseCsv(formatCsv(createSource(createGoalMark(0, note))));
        expect(rows.map(row => row.note)).toEqual([note]);
      }),
    );
  });

  it.each(['=1+1', '+1', '-1', '@A1', '\tA1', '\rA1', '=1+1\nsecond line'])(
    'prefixes the note %j with an apostrophe',
    note => {
      const [row] = parseCsv(formatCsv(createSource(createGoalMark(0, note))));
      expect(row?.note).toBe(`'${note}`);
    },
  );

  it('prefixes session and tag names that start like a formula', () => {
    const source = createExportSourceFixture({
      session: createSessionFixture({ name: '@home' }),
      tags: [createTagFixture({ name: '+1' })],
      marks: [createGoalMark(0)],
    });
    expect(parseCsv(formatCsv(source))).toMatchObject([
      { session: "'@home", tag: "'+1" },
    ]);
  });

  it('keeps a negative offset numeric', () => {
    const [row] = parseCsv(formatCsv(createSource(createGoalMark(-1500))));
    expect(row?.offset).toBe('-1.5');
  });
});

describe('formatJson', () => {
  it('writes the session, and each mark with its tag name and color', () => {
    const taggedMark = createGoalMark(0, SPECIAL_NOTE);
    const untaggedMark = createMarkFixture({
      offsetMs: LATE_OFFSET_MS,
      note: '=1+1',
    });
    const source = createSource(taggedMark, untaggedMark);

    expect(JSON.parse(formatJson(source))).toEqual({
      session: source.session,
      marks: [
        { ...taggedMark, tagName: 'Goal', tagColorHex: '#7FD18B' },
        { ...untaggedMark, tagName: null, tagColorHex: null },
      ],
    });
  });

  it('omits the id of the video that a mark was made on', () => {
    const source = createSource(createMarkFixture({ videoRefId: 'video-1' }));
    expect(formatJson(source)).not.toContain('videoRefId');
  });

  it('writes each mark on its own line', () => {
    const source = createSource(
      createGoalMark(0, SPECIAL_NOTE),
      createGoalMark(1000),
    );
    expect(formatJson(source).match(/^\{"id":.*\},?$/gm)).toHaveLength(2);
  });

  it('writes an empty array for a session without marks', () => {
    expect(JSON.parse(formatJson(createSource()))).toMatchObject({ marks: [] });
  });
});
