import { createStore, del, entries, set, type UseStore } from 'idb-keyval';

/** Files by path, kept in IndexedDB across reloads, each with an object URL. */
export class BrowserFiles {
  private readonly entriesByPath = new Map<
    string,
    { file: File; url: string }
  >();

  private constructor(private readonly store: UseStore) {}

  static async openStore(name: string): Promise<BrowserFiles> {
    const files = new BrowserFiles(createStore(name, 'files'));
    for (const [path, file] of await entries<string, File>(files.store)) {
      files.addEntry(path, file);
    }
    return files;
  }

  listPaths(): string[] {
    return [...this.entriesByPath.keys()];
  }

  getFile(path: string): File | undefined {
    return this.entriesByPath.get(path)?.file;
  }

  /** A missing path gives a URL that fails to load, as a missing file does on a phone. */
  getUrl(path: string): string {
    return this.entriesByPath.get(path)?.url ?? 'data:,';
  }

  findFileByUrl(url: string): File | undefined {
    return [...this.entriesByPath.values()].find(entry => entry.url === url)
      ?.file;
  }

  async writeFile(path: string, blob: Blob): Promise<void> {
    const file = new File([blob], path.slice(path.lastIndexOf('/') + 1), {
      type: blob.type,
    });
    await set(path, file, this.store);
    this.addEntry(path, file);
  }

  async deleteFiles(shouldDelete: (path: string) => boolean): Promise<void> {
    for (const path of this.listPaths().filter(shouldDelete)) {
      await del(path, this.store);
      URL.revokeObjectURL(this.getUrl(path));
      this.entriesByPath.delete(path);
    }
  }

  private addEntry(path: string, file: File): void {
    this.entriesByPath.set(path, { file, url: URL.createObjectURL(file) });
  }
}
