import { v5 as createNameUuid } from 'uuid';
import { createFileName } from '../exports/fileNames';
import { i18n } from '../i18n';
import { clamp } from '../utils/clamp';
import { buildRenderPlan } from './buildRenderPlan';
import { getClipVideo } from './clipQueries';
import type { ReelSource } from './clipWindows';
import { deriveClips, deriveClipsByTag } from './deriveClips';
import {
  getReelDirectory,
  type Clip,
  type ExportMode,
  type ReelOutput,
} from './model';
import { estimateSizeBytes } from './outputFormat';
import { getPlanDurationMs } from './planQueries';
import type { RenderPlan } from './RenderPlan';

/** One file that exporting the reel would write. */
export interface ExportFile extends Pick<
  ReelOutput,
  'tagId' | 'clipCount' | 'durationMs' | 'poster'
> {
  clips: Clip[];
  plan: RenderPlan;
  sizeBytes: number;
}

/** Returns no file when no clip is included. */
export function listExportFiles(
  source: ReelSource,
  mode: ExportMode,
): ExportFile[] {
  const { reel, videos } = source;
  const clipsByFile =
    mode === 'single'
      ? [deriveClips(source).clips.filter(clip => clip.included)]
      : deriveClipsByTag(source);

  return clipsByFile.flatMap(clips => {
    const [firstClip] = clips;
    if (firstClip === undefined) {
      return [];
    }
    const { marks, inMs, outMs } = firstClip;
    const plan = buildRenderPlan({
      clips,
      videos,
      outputSettings: reel,
      getSourceUri: assetUri => assetUri,
    });
    return {
      tagId: mode === 'single' ? null : firstClip.tagId,
      clips,
      clipCount: clips.length,
      durationMs: getPlanDurationMs(plan),
      plan,
      sizeBytes: estimateSizeBytes(plan),
      poster: {
        assetUri: getClipVideo(firstClip, videos).assetUri,
        positionMs: clamp(marks[0].positionMs, inMs, outMs),
      },
    };
  });
}

// Picking a lost video again gives it a new assetUri, so a video is identified by its id.
function hashContent({ reel }: ReelSource, file: ExportFile): string {
  const content = [
    [reel.exportMode, file.tagId],
    [reel.outputShape, reel.scaleMode, reel.isMuted],
    file.clips.map(clip => [
      clip.videoRefId,
      clip.inMs,
      clip.outMs,
      clip.transitionId,
      clip.cropPosition,
    ]),
  ];
  return createNameUuid(JSON.stringify(content), createNameUuid.URL);
}

function getNameParts(
  { reel, session, tags }: ReelSource,
  tagId: string | null,
): string[] {
  if (reel.exportMode === 'single') {
    return [session.name];
  }
  const tag = tags.find(({ id }) => id === tagId);
  return [session.name, tag?.name ?? i18n.t('common.untagged')];
}

export function getOutputFileName({ path }: Pick<ReelOutput, 'path'>): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export interface PlannedOutput {
  file: ExportFile;
  output: ReelOutput;
}

/** Pairs each file with its record. A file that an earlier export finished with the same content keeps that record. */
export function planOutputs(source: ReelSource): PlannedOutput[] {
  const { reel } = source;
  const finishedOutputs = reel.outputs.filter(
    output => output.isSaved || reel.outputUris.includes(output.path),
  );
  const matches = listExportFiles(source, reel.exportMode).map(file => {
    const contentHash = hashContent(source, file);
    const finishedOutput = finishedOutputs.find(
      output => output.contentHash === contentHash,
    );
    return { file, contentHash, finishedOutput };
  });
  const usedFileNames = matches.flatMap(({ finishedOutput }) =>
    finishedOutput ? getOutputFileName(finishedOutput) : [],
  );

  return matches.map(({ file, contentHash, finishedOutput }) => {
    if (finishedOutput) {
      // The poster names an assetUri, which changes when its video is picked again.
      return { file, output: { ...finishedOutput, poster: file.poster } };
    }
    const { tagId, clipCount, durationMs, poster } = file;
    const nameParts = getNameParts(source, tagId);
    const fileName = createFileName(nameParts, 'mp4', usedFileNames);
    usedFileNames.push(fileName);
    const output = {
      path: `${getReelDirectory(reel.id)}/${fileName}`,
      tagId,
      clipCount,
      durationMs,
      poster,
      contentHash,
      isSaved: false,
    };
    return { file, output };
  });
}
