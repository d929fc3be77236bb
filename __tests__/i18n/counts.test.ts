import { i18n } from '../../src/i18n';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['common.markCount', '2,000 marks'],
  ['common.clipCount', '2,000 clips'],
  ['home.sessionCount', '2,000 saved'],
  ['sessions.selectedCount', '2,000 selected'],
  ['videoMarking.limitReached', 'A session holds at most 2,000 marks.'],
] as const)('groups the digits of %s', (key, expectedText) => {
  expect(i18n.t(key, { count: 2000 })).toBe(expectedText);
});

it('creates no Intl.NumberFormat for a new mark count', () => {
  i18n.t('common.markCount', { count: 1000 });
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat');
  i18n.t('common.markCount', { count: 1001 });
  expect(constructorSpy).not.toHaveBeenCalled();
});

it('creates no Intl.NumberFormat for a text with several values', () => {
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat');
  expect(i18n.t('reelAlign.notCovered', { number: 1001, count: 2000 })).toBe(
    '1,001 of 2,000 · Not in this video',
  );
  expect(constructorSpy).not.toHaveBeenCalled();
});
