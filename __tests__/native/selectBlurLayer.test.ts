import FilterBlurLayer from '../../src/components/FilterBlurLayer';
import { selectBlurLayer } from '../../src/native/selectBlurLayer';
import VisualEffectBlurLayer from '../../src/native/VisualEffectBlurLayer';

it('selects the visual effect view on iOS', () => {
  expect(selectBlurLayer({ OS: 'ios', Version: '17.0' })).toBe(
    VisualEffectBlurLayer,
  );
});

it('selects the filter style on Android 12', () => {
  expect(selectBlurLayer({ OS: 'android', Version: 31 })).toBe(FilterBlurLayer);
});

it('selects no layer on Android 11', () => {
  expect(selectBlurLayer({ OS: 'android', Version: 30 })).toBeNull();
});
