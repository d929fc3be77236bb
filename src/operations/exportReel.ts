import { listClipVideos } from '../reels/clipQueries';
import type { ReelSource } from '../reels/clipWindows';
import { planOutputs, type PlannedOutput } from '../reels/exportFiles';
import {
  getReelDirectory,
  type ExportFailure,
  type Reel,
  type ReelOutput,
} from '../reels/model';
import { TRANSITIONS } from '../reels/transitions';
import { EncodeError } from '../reels/VideoEncoder';
import type { Services } from '../services/Services';
import {
  checkFreeSpace,
  checkSourceVideos,
  describeExportError,
} from './exportChecks';
import { readReelSource, updateReelFields } from './reelDrafts';
import { saveOutput } from './saveReelOutputs';

type ExportServices = Pick<
  Services,
  | 'database'
  | 'clock'
  | 'fileStore'
  | 'videoLibrary'
  | 'reelRenderer'
  | 'keepAwake'
>;

type ExportOutcome = Pick<Reel, 'state' | 'failure'>;

const DONE: ExportOutcome = { state: 'done', failure: null };
const CANCELLED: ExportOutcome = { state: 'draft', failure: null };

function createFailedOutcome(failure: ExportFailure): ExportOutcome {
  return { state: 'failed', failure };
}

/** One attempt at exporting a reel. Every write stores all of its progress, so a later write replaces one that failed. */
class ExportAttempt {
  private readonly plannedOutputs: PlannedOutput[];
  private outputs: ReelOutput[];
  private renderedPaths: string[] = [];

  constructor(
    private readonly services: ExportServices,
    private readonly source: ReelSource,
    private readonly signal?: AbortSignal,
  ) {
    this.plannedOutputs = planOutputs(source);
    this.outputs = this.plannedOutputs.map(({ output }) => output);
    if (this.plannedOutputs.length === 0) {
      throw new RangeError(`Reel ${source.reel.id} has no included clip`);
    }
  }

  async runExport(): Promise<void> {
    await this.reconcileEarlierFiles();
    await this.storeProgress({ state: 'exporting', failure: null });
    const outcome = await this.produceFiles().catch(async (error: unknown) =>
      error instanceof EncodeError && error.code === 'cancelled'
        ? CANCELLED
        : createFailedOutcome(
            await describeExportError(this.services, error, this.source.videos),
          ),
    );
    if ((await this.storeProgress(outcome)) === null) {
      // The reel was deleted during the export.
      await this.services.fileStore.deletePath(
        getReelDirectory(this.source.reel.id),
      );
    }
  }

  /** Keeps the files of an earlier attempt that are still current, and deletes the others. */
  private async reconcileEarlierFiles(): Promise<void> {
    const { fileStore } = this.services;
    const { outputs: earlierOutputs, outputUris } = this.source.reel;
    for (const { path, contentHash } of earlierOutputs) {
      const isCurrent =
        outputUris.includes(path) &&
        this.outputs.some(output => output.contentHash === contentHash);
      if (isCurrent && (await fileStore.hasFile(path))) {
        this.renderedPaths.push(path);
      } else {
        await fileStore.deletePath(path);
      }
    }
  }

  private async produceFiles(): Promise<ExportOutcome> {
    const { reel, videos } = this.source;
    const unrenderedOutputs = this.plannedOutputs.filter(
      ({ output }) => !this.renderedPaths.includes(output.path),
    );
    const clips = unrenderedOutputs.flatMap(({ file }) => file.clips);
    const failure =
      (await checkSourceVideos(this.services, listClipVideos(clips, videos))) ??
      (await checkFreeSpace(
        this.services,
        this.plannedOutputs,
        this.renderedPaths,
      ));
    if (failure) {
      return createFailedOutcome(failure);
    }

    for (const path of this.renderedPaths) {
      await this.saveFile(path);
    }
    if (this.signal?.aborted) {
      return CANCELLED;
    }
    await this.services.reelRenderer.renderReel(
      clips,
      TRANSITIONS,
      reel.exportMode,
      {
        videos,
        outputSettings: reel,
        outputs: unrenderedOutputs.map(({ output }) => output),
        onFileRendered: async path => {
          this.renderedPaths = [...this.renderedPaths, path];
          // Stored before saving too, so that process termination during the save does not lose the file.
          await this.storeProgress();
          await this.saveFile(path);
        },
      },
    );
    return DONE;
  }

  private async saveFile(path: string): Promise<void> {
    this.outputs = await saveOutput(this.services, this.outputs, path);
    await this.storeProgress();
  }

  private storeProgress(outcome?: ExportOutcome): Promise<Reel | null> {
    return updateReelFields(this.services, this.source.reel.id, {
      outputs: this.outputs,
      outputUris: this.renderedPaths,
      ...outcome,
    });
  }
}

/**
 * Renders the reel's files and saves them to the photo library, skipping what an earlier attempt
 * finished. The outcome is the reel's `state`: `done`, `failed`, or `draft` after `signal` aborts.
 * Rejects only when the reel has no included clip or the outcome cannot be stored.
 */
export async function exportReel(
  services: ExportServices,
  reelId: string,
  signal?: AbortSignal,
): Promise<void> {
  const cancelRender = (): void => services.reelRenderer.cancelRender();
  const releaseWakeLock = services.keepAwake.acquireWakeLock();
  signal?.addEventListener('abort', cancelRender);
  try {
    const source = await services.database.read(reader =>
      readReelSource(reader, reelId),
    );
    if (source !== null) {
      await new ExportAttempt(services, source, signal).runExport();
    }
  } finally {
    signal?.removeEventListener('abort', cancelRender);
    releaseWakeLock();
  }
}
