import FilterBlurLayer from '../components/FilterBlurLayer';
import type { BlurLayer } from '../services/BlurLayer';
import VisualEffectBlurLayer from './VisualEffectBlurLayer';

/** Android 12. Earlier versions ignore the `filter: blur` style. */
const MIN_ANDROID_API_LEVEL = 31;

export function selectBlurLayer(platform: {
  OS: string;
  Version: string | number;
}): BlurLayer | null {
  if (platform.OS === 'ios') {
    return VisualEffectBlurLayer;
  }
  return Number(platform.Version) >= MIN_ANDROID_API_LEVEL
    ? FilterBlurLayer
    : null;
}
