import type { ExportSource } from '../exports/ExportSource';
import { EXPORT_DIRECTORY } from '../exports/fileNames';
import { createExportFile, type ExportFormatId } from '../exports/formats';
import type { Services } from '../services/Services';
import { CodedError } from '../utils/CodedError';

/**
 * Writes the marks to a file and opens the share sheet with it. The file stays, since the
 * receiving app may read it later. Rejects with the code `writeFailed`. It does not await the
 * share sheet, whose promise can stay pending on iOS, so `onShareError` gets `shareFailed`.
 */
export async function shareExportFile(
  { fileStore, shareSheet }: Pick<Services, 'fileStore' | 'shareSheet'>,
  formatId: ExportFormatId,
  source: ExportSource,
  onShareError: (error: Error) => void,
): Promise<void> {
  const { fileName, mimeType, text } = createExportFile(formatId, source);
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  try {
    await fileStore.createDirectory(EXPORT_DIRECTORY);
    await fileStore.writeTextFile(path, text);
  } catch (cause) {
    throw new CodedError('writeFailed', `Writing ${path} failed`, { cause });
  }
  shareSheet
    .shareFile({ uri: fileStore.getFileUri(path), fileName, mimeType })
    .catch((cause: unknown) =>
      onShareError(
        new CodedError('shareFailed', `Sharing ${path} failed`, { cause }),
      ),
    );
}
