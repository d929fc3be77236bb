import sanitizeFileName from 'sanitize-filename';
import { i18n } from '../i18n';
import { getUtf8ByteCount } from '../utils/getUtf8ByteCount';

/** The FileStore directory of the list exports. */
export const EXPORT_DIRECTORY = 'exports';

// File systems allow 255 bytes. The remainder holds separators, a number and the extension.
const MAX_BASE_NAME_BYTES = 200;

// Android's share sheet parses the path as a URI, where `#` and `%` have a meaning.
// sanitize-filename keeps both, and keeps unpaired surrogates, which UTF-8 cannot encode.
const UNSAFE_CHARACTERS = /[#%\uD800-\uDFFF]/gu;

function truncateToBytes(text: string, maxByteCount: number): string {
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += getUtf8ByteCount(character);
    if (byteCount > maxByteCount) {
      break;
    }
    truncatedText += character;
  }
  return truncatedText;
}

function createBaseName(nameParts: readonly string[]): string {
  // Each part has its own limit, so that a long session name cannot displace a tag name.
  const maxPartBytes = MAX_BASE_NAME_BYTES / nameParts.length;
  const joinedName = nameParts
    .map(part => part.normalize('NFC').replace(UNSAFE_CHARACTERS, ' '))
    .map(part => truncateToBytes(part, maxPartBytes))
    .join(' - ');
  const collapsedName = sanitizeFileName(joinedName, { replacement: ' ' })
    .replace(/\s+/g, ' ')
    // A leading dot hides the file. A part with no usable character leaves a bare separator.
    .replace(/^[ .-]+|[ .-]+$/g, '');
  // Trimming can expose a name that Windows reserves, such as "con".
  return sanitizeFileName(collapsedName) || i18n.t('common.appName');
}

/**
 * Returns a file name that is valid on every platform, such as "Final - Goal.mp4" for
 * `nameParts` ["Final", "Goal"] and `extension` "mp4". A name that equals one of
 * `usedFileNames`, without regard to case, gets a number: "Final - Goal (2).mp4".
 */
export function createFileName(
  nameParts: readonly string[],
  extension: string,
  usedFileNames: readonly string[] = [],
): string {
  const usedKeys = new Set(usedFileNames.map(name => name.toLowerCase()));
  const baseName = createBaseName(nameParts);
  let fileName = `${baseName}.${extension}`;
  for (let number = 2; usedKeys.has(fileName.toLowerCase()); number++) {
    fileName = `${baseName} (${number}).${extension}`;
  }
  return fileName;
}
