import fc from 'fast-check';
import { createFileName } from '../../src/exports/fileNames';

describe('createFileName', () => {
  it('joins the parts and appends the extension', () => {
    expect(createFileName(['Final', 'Goal'], 'mp4')).toBe('Final - Goal.mp4');
  });

  it('keeps accents, other scripts and emoji', () => {
    expect(createFileName(['Équipe 決勝 ⚽🥅'], 'csv')).toBe(
      'Équipe 決勝 ⚽🥅.csv',
    );
  });

  it('replaces path and URI characters with one space', () => {
    expect(createFileName(['U12/U13 #2: 100% fit?'], 'txt')).toBe(
      'U12 U13 2 100 fit.txt',
    );
  });

  it('removes a leading relative path', () => {
    expect(createFileName(['../../Final'], 'txt')).toBe('Final.txt');
  });

  it.each(['???', '..', ' ', 'CON', '.con'])(
    'uses the app name when the name is %p',
    name => {
      expect(createFileName([name], 'txt')).toBe('Tapreel.txt');
    },
  );

  it('keeps a tag name that is reserved only as a whole file name', () => {
    expect(createFileName(['Debate', 'Con'], 'mp4')).toBe('Debate - Con.mp4');
  });

  it('keeps the tag name when the session name is truncated', () => {
    expect(createFileName(['決'.repeat(300), 'Goal'], 'mp4')).toBe(
      `${'決'.repeat(33)} - Goal.mp4`,
    );
  });

  it('numbers a collision without regard to case', () => {
    expect(createFileName(['été'], 'mp4', ['ÉTÉ.mp4', 'Été (2).mp4'])).toBe(
      'été (3).mp4',
    );
  });

  it('treats composed and decomposed accents as a collision', () => {
    expect(createFileName(['e\u0301'], 'mp4', ['\u00E9.mp4'])).toBe(
      '\u00E9 (2).mp4',
    );
  });

  describe('for any text', () => {
    const codeUnit = fc.nat(0xffff).map(code => String.fromCharCode(code));
    const unit = fc.oneof(codeUnit, fc.constantFrom(...'#?%/\\. 🥅'));
    const fileNames = fc
      .array(fc.string({ unit, maxLength: 300, size: 'max' }), { maxLength: 3 })
      .map(nameParts => createFileName(nameParts, 'fcpxml'));

    it('stays within 255 bytes', () => {
      fc.assert(
        fc.property(fileNames, fileName => {
          expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
        }),
      );
    });

    it('is one visible path segment of well-formed text', () => {
      fc.assert(
        fc.property(fileNames, fileName => {
          expect(fileName).toMatch(/^(?!\.)[^#?%/\\\uD800-\uDFFF]+\.fcpxml$/u);
        }),
      );
    });
  });
});
