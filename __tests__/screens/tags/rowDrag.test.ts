import {
  computeScrollSpeed,
  getDraggedTop,
} from '../../../src/screens/tags/rowDrag';

const ROW_PITCH = 72;
const ROW_COUNT = 10;

describe('getDraggedTop', () => {
  const drag = { id: 'tag-goal', startTop: 72, translationY: 100 };

  it('adds the distance scrolled to the distance dragged', () => {
    expect(
      getDraggedTop({ ...drag, scrollDistance: 50 }, ROW_PITCH, ROW_COUNT),
    ).toBe(222);
  });

  it('stops at the last row', () => {
    expect(
      getDraggedTop({ ...drag, scrollDistance: 900 }, ROW_PITCH, ROW_COUNT),
    ).toBe(648);
  });
});

describe('computeScrollSpeed', () => {
  it('is zero in the middle of the viewport', () => {
    expect(computeScrollSpeed(100, 200, 200)).toBe(0);
  });

  it('grows as the row nears the bottom', () => {
    expect(computeScrollSpeed(100, 400, 10)).toBeGreaterThan(
      computeScrollSpeed(100, 400, 40),
    );
  });

  it('is negative near the top', () => {
    expect(computeScrollSpeed(-100, 10, 400)).toBeLessThan(0);
  });

  it('is zero for a row that is dragged away from the top', () => {
    expect(computeScrollSpeed(5, 10, 400)).toBe(0);
  });
});
