import { findTagNameRefusal } from '../../src/tags/rules';
import { createTagFixture } from '../../test/fixtures/records';

const tags = [createTagFixture({ id: 'tag-1', name: 'D\u00e9fense' })];

describe('findTagNameRefusal', () => {
  it.each([
    ['a blank name', '   ', 'nameEmpty'],
    ['25 characters', 'x'.repeat(25), 'nameTooLong'],
    ['"Untagged" in any case', ' unTAGGED ', 'nameReserved'],
    ['an existing name in another case', 'D\u00c9FENSE', 'nameTaken'],
    ['an existing name in decomposed form', 'De\u0301fense', 'nameTaken'],
  ])('refuses %s', (_description, name, expectedRefusal) => {
    expect(findTagNameRefusal(name, tags)).toBe(expectedRefusal);
  });

  it('accepts 24 characters with spaces around them', () => {
    expect(findTagNameRefusal(` ${'x'.repeat(24)} `, tags)).toBeNull();
  });

  it('lets a tag keep its own name', () => {
    expect(findTagNameRefusal('d\u00e9fense', tags, 'tag-1')).toBeNull();
  });
});
