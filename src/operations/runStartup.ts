import { EXPORT_DIRECTORY } from '../exports/fileNames';
import type { Services } from '../services/Services';
import { seedStarterTags } from '../tags/store';
import { purgeDeletedSessions } from './deleteSessions';
import { recoverInterruptedExports } from './recoverInterruptedExports';

/**
 * Prepares the data for the first screen, and rejects only when it cannot be read.
 * A step that fails is repeated at the next launch: with full storage, the user must
 * still be able to open the app and delete data.
 */
export async function runStartup(
  services: Pick<Services, 'database' | 'clock' | 'videoLibrary' | 'fileStore'>,
): Promise<void> {
  const { isNewerFormat } = await services.database.getProblems();
  if (isNewerFormat) {
    return;
  }
  await Promise.allSettled([
    services.database.write(seedStarterTags),
    purgeDeletedSessions(services),
    recoverInterruptedExports(services),
    // A list export only has to last until the receiving app has read it.
    services.fileStore.deletePath(EXPORT_DIRECTORY),
  ]);
}
