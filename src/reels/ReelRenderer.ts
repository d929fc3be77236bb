import type { Unsubscribe } from '../utils/Unsubscribe';
import type { VideoRef } from '../videos/model';
import type { Clip, ExportMode, OutputSettings, ReelOutput } from './model';
import type { TransitionTable } from './transitions';

export interface RenderOptions {
  /** Every video that the clips refer to. */
  videos: VideoRef[];
  outputSettings: OutputSettings;
  /** The files to write, in order. In `byCategory` mode each gets the clips of its `tagId`. */
  outputs: Pick<ReelOutput, 'path' | 'tagId'>[];
  /** Awaited after each complete file. A rejection stops the render and is rethrown. */
  onFileRendered: (path: string) => Promise<void>;
}

export interface RenderProgress {
  /** FileStore path of the file being written. */
  path: string;
  /** Completed fraction of that file, in 0..1. */
  fraction: number;
}

/** Renders one reel at a time. */
export interface ReelRenderer {
  /** Writes the included clips to files. Rejects with an EncodeError, and leaves no partial file. */
  renderReel(
    clips: Clip[],
    transitions: TransitionTable,
    mode: ExportMode,
    options: RenderOptions,
  ): Promise<void>;
  onProgress(listener: (progress: RenderProgress) => void): Unsubscribe;
  /** Makes the running `renderReel` reject with `cancelled`. Does nothing when idle. */
  cancelRender(): void;
}
