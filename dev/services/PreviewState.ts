import { Emitter } from '../../src/utils/Emitter';

export interface Faults {
  isLibraryDenied: boolean;
  isStorageFull: boolean;
  shouldFailNextWrite: boolean;
  shouldFailNextExport: boolean;
  shouldFailReads: boolean;
  shouldSuspendReads: boolean;
}

/** A file that the app saved to the photo library or handed to the share sheet. */
interface OutputFile {
  destination: 'Saved' | 'Shared';
  fileName: string;
  url: string;
}

export type PickerChoice = 'sample' | File[];

export interface PreviewValues extends Faults {
  outputFiles: OutputFile[];
  /** Set while the stand-in for the system picker is open. */
  resolvePicker: ((choice: PickerChoice) => void) | null;
}

/** What the preview's controls and its stand-in services share. */
export class PreviewState {
  private readonly changeEmitter = new Emitter<void>();

  readonly subscribe = this.changeEmitter.subscribe;

  values: PreviewValues = {
    isLibraryDenied: false,
    isStorageFull: false,
    shouldFailNextWrite: false,
    shouldFailNextExport: false,
    shouldFailReads: false,
    shouldSuspendReads: false,
    outputFiles: [],
    resolvePicker: null,
  };

  updateValues(changes: Partial<PreviewValues>): void {
    this.values = { ...this.values, ...changes };
    this.changeEmitter.emit();
  }

  addOutputFile(destination: OutputFile['destination'], file: File): void {
    const outputFile = {
      destination,
      fileName: file.name,
      url: URL.createObjectURL(file),
    };
    this.updateValues({
      outputFiles: [...this.values.outputFiles, outputFile],
    });
  }

  waitUntil(isMet: (values: PreviewValues) => boolean): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = this.subscribe(() => {
        if (isMet(this.values)) {
          unsubscribe();
          resolve();
        }
      });
    });
  }
}
