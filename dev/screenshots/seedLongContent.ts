import { addTag } from '../../src/operations/tagOperations';
import type { Database } from '../../src/storage/Database';
import { TAG_SWATCHES } from '../../src/tags/swatches';
import { systemClock } from '../../src/utils/Clock';
import { uuidGenerator } from '../../src/utils/IdGenerator';

export const LONG_TAG_NAME = 'Counter-attack down wing';

export const LONG_NOTE =
  'Won the ball on the halfway line, played a one-two around the last defender and finished low into the far corner. Show this one to the whole squad on Tuesday, and slow down the first touch for them.';

/** Adds five tags to the starter tags, one with a name of the maximum length. */
export async function addExtraTags(database: Database): Promise<void> {
  const services = { database, clock: systemClock, idGenerator: uuidGenerator };
  const colors = Object.values(TAG_SWATCHES).reverse();
  const names = [LONG_TAG_NAME, 'Assist', 'Corner', 'Foul', 'Review'];
  for (const [index, name] of names.entries()) {
    await addTag(services, {
      name,
      colorHex: colors[index] ?? TAG_SWATCHES.green,
      onWatch: false,
      preSec: null,
      postSec: null,
    });
  }
}
