import { addTag } from '../../src/operations/tagOperations';
import type { Database } from '../../src/storage/Database';
import { TAG_SWATCHES } from '../../src/tags/swatches';
import { systemClock } from '../../src/utils/Clock';
import { uuidGenerator } from '../../src/utils/IdGenerator';

/** Adds tags after the starter tags, none of them on the watch. */
export async function addTags(
  database: Database,
  names: string[],
): Promise<void> {
  const services = { database, clock: systemClock, idGenerator: uuidGenerator };
  const colors = Object.values(TAG_SWATCHES).reverse();
  for (const [index, name] of names.entries()) {
    await addTag(services, {
      name,
      colorHex: colors[index % colors.length] ?? TAG_SWATCHES.green,
      onWatch: false,
      preSec: null,
      postSec: null,
    });
  }
}

/** Adds "Player 1" to "Player 24", which overflow a screen as rows and a sheet as chips. */
export function addPlayerTags(database: Database): Promise<void> {
  return addTags(
    database,
    Array.from({ length: 24 }, (_, index) => `Player ${index + 1}`),
  );
}
