import fc from 'fast-check';
import {
  appendToSummary,
  EMPTY_MARK_SUMMARY,
  MAX_TICK_COUNT,
} from '../../src/sessions/summary';
import { createMarkFixture } from '../../test/fixtures/records';

describe('appendToSummary', () => {
  const sortedMarksArbitrary = fc
    .array(
      fc.record({
        offsetMs: fc.nat(20_000_000),
        tagId: fc.constantFrom('a', 'b', null),
      }),
      { maxLength: 300, size: 'max' },
    )
    .map(marks =>
      marks
        .sort((first, second) => first.offsetMs - second.offsetMs)
        .map(createMarkFixture),
    );

  it('gives the same summary mark by mark as all at once', () => {
    fc.assert(
      fc.property(sortedMarksArbitrary, marks => {
        const summary = marks.reduce(
          (previous, mark) => appendToSummary(previous, [mark]),
          EMPTY_MARK_SUMMARY,
        );
        expect(summary).toEqual(appendToSummary(EMPTY_MARK_SUMMARY, marks));
      }),
    );
  });

  it('keeps at most 64 ticks', () => {
    fc.assert(
      fc.property(sortedMarksArbitrary, marks => {
        expect(
          appendToSummary(EMPTY_MARK_SUMMARY, marks).ticks.length,
        ).toBeLessThanOrEqual(MAX_TICK_COUNT);
      }),
    );
  });

  it('counts marks per tag', () => {
    const marks = ['a', null, 'a'].map(tagId => createMarkFixture({ tagId }));
    expect(appendToSummary(EMPTY_MARK_SUMMARY, marks)).toMatchObject({
      markCount: 3,
      untaggedCount: 1,
      markCountByTagId: { a: 2 },
    });
  });
});
