import { selectOutputClips } from '../../src/reels/clipQueries';
import type { Clip, ExportMode } from '../../src/reels/model';
import type {
  ReelRenderer,
  RenderOptions,
  RenderProgress,
} from '../../src/reels/ReelRenderer';
import type { TransitionTable } from '../../src/reels/transitions';
import {
  EncodeError,
  type EncodeErrorCode,
} from '../../src/reels/VideoEncoder';
import { Emitter } from '../../src/utils/Emitter';
import type { FakeFileStore } from './FakeFileStore';

/** Writes a placeholder for each file. It can fail or suspend at a chosen file. */
export class FakeReelRenderer implements ReelRenderer {
  /** Every file that was completed, with the clips that it would show. */
  readonly renderedFiles: { path: string; clips: Clip[] }[] = [];

  private readonly progressEmitter = new Emitter<RenderProgress>();
  private nextFault: {
    fileIndex: number;
    raise: (path: string) => Promise<never>;
  } | null = null;
  private rejectSuspendedRender: ((error: EncodeError) => void) | null = null;

  readonly onProgress = this.progressEmitter.subscribe;

  constructor(private readonly fileStore: FakeFileStore) {}

  /** Makes the next render reject with `code` at the file with `fileIndex`. */
  failNextRender(
    code: EncodeErrorCode = 'encodingFailed',
    fileIndex = 0,
  ): void {
    this.nextFault = {
      fileIndex,
      raise: path =>
        Promise.reject(new EncodeError(code, `Simulated failure of ${path}`)),
    };
  }

  /** Makes the next render stop halfway through the file with `fileIndex`, until `cancelRender`. Resolves once it has stopped. */
  suspendNextRender(fileIndex = 0): Promise<void> {
    return new Promise(resolveSuspension => {
      this.nextFault = {
        fileIndex,
        raise: path =>
          new Promise((_resolve, reject) => {
            this.rejectSuspendedRender = reject;
            this.progressEmitter.emit({ path, fraction: 0.5 });
            resolveSuspension();
          }),
      };
    });
  }

  async renderReel(
    clips: Clip[],
    _transitions: TransitionTable,
    mode: ExportMode,
    options: RenderOptions,
  ): Promise<void> {
    const fault = this.nextFault;
    this.nextFault = null;
    for (const [fileIndex, { path, tagId }] of options.outputs.entries()) {
      if (fault?.fileIndex === fileIndex) {
        await fault.raise(path);
      }
      await this.fileStore.writeTextFile(path, 'placeholder');
      this.renderedFiles.push({
        path,
        clips: selectOutputClips(clips, mode, tagId),
      });
      this.progressEmitter.emit({ path, fraction: 1 });
      await options.onFileRendered(path);
    }
  }

  cancelRender(): void {
    this.rejectSuspendedRender?.(
      new EncodeError('cancelled', 'Render cancelled'),
    );
    this.rejectSuspendedRender = null;
  }
}
