import type { ExportSource } from '../exports/ExportSource';
import { createExportFile, type ExportFormatId } from '../exports/formats';
import type { Services } from '../services/Services';
import { CodedError } from '../utils/CodedError';

const EXPORT_DIRECTORY = 'exports';

/**
 * Writes the marks to a file and opens the share sheet with it. Rejects with the code
 * `writeFailed` or `shareFailed`. The file stays, since the receiving app may read it later.
 */
export async function shareExportFile(
  { fileStore, shareSheet }: Pick<Services, 'fileStore' | 'shareSheet'>,
  formatId: ExportFormatId,
  source: ExportSource,
): Promise<void> {
  const { fileName, mimeType, text } = createExportFile(formatId, source);
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  try {
    await fileStore.createDirectory(EXPORT_DIRECTORY);
    await fileStore.writeTextFile(path, text);
  } catch (cause) {
    throw new CodedError('writeFailed', `Writing ${path} failed`, { cause });
  }
  try {
    await shareSheet.shareFile({
      uri: fileStore.getFileUri(path),
      fileName,
      mimeType,
    });
  } catch (cause) {
    throw new CodedError('shareFailed', `Sharing ${path} failed`, { cause });
  }
}
