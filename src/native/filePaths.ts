import { exists, unlink } from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

export function convertPathToUri(absolutePath: string): string {
  return (
    FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

export async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
