import { addTags } from '../../e2e/support/seedTags';
import type { Database } from '../../src/storage/Database';

export const LONG_TAG_NAME = 'Counter-attack down wing';

export const LONG_NOTE =
  'Won the ball on the halfway line, played a one-two around the last defender and finished low into the far corner. Show this one to the whole squad on Tuesday, and slow down the first touch for them.';

/** Adds five tags to the starter tags, one with a name of the maximum length. */
export function addExtraTags(database: Database): Promise<void> {
  return addTags(database, [
    LONG_TAG_NAME,
    'Assist',
    'Corner',
    'Foul',
    'Review',
  ]);
}
