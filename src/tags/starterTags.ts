import { i18n } from '../i18n';
import type { Tag } from './model';
import { TAG_SWATCHES } from './swatches';

const STARTER_TAGS = [
  ['highlight', TAG_SWATCHES.yellow],
  ['goal', TAG_SWATCHES.green],
  ['save', TAG_SWATCHES.blue],
  ['skill', TAG_SWATCHES.purple],
  ['mistake', TAG_SWATCHES.red],
  ['keyPoint', TAG_SWATCHES.teal],
] as const;

/** The ids are fixed, so that the watch's copy stays valid after all data is deleted. */
export function createStarterTags(): Tag[] {
  return STARTER_TAGS.map(([nameKey, colorHex], order) => ({
    id: `tag-${nameKey}`,
    name: i18n.t(`records.starterTag.${nameKey}`),
    colorHex,
    order,
    onWatch: true,
    preSec: null,
    postSec: null,
  }));
}
