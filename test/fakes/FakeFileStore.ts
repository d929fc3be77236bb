import type { FileStore } from '../../src/services/FileStore';

export class FakeFileStore implements FileStore {
  readonly textByPath = new Map<string, string>();
  freeSpaceBytes = 64e9;

  createDirectory(): Promise<void> {
    return Promise.resolve();
  }

  writeTextFile(path: string, text: string): Promise<void> {
    this.textByPath.set(path, text);
    return Promise.resolve();
  }

  hasFile(path: string): Promise<boolean> {
    return Promise.resolve(this.textByPath.has(path));
  }

  deletePath(path: string): Promise<void> {
    for (const filePath of this.textByPath.keys()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        this.textByPath.delete(filePath);
      }
    }
    return Promise.resolve();
  }

  getFileUri(path: string): string {
    return `file:///${path}`;
  }

  getFreeSpaceBytes(): Promise<number> {
    return Promise.resolve(this.freeSpaceBytes);
  }
}
