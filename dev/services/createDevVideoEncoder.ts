import { EncodeError, type VideoEncoder } from '../../src/reels/VideoEncoder';
import { createWebVideoEncoder } from '../encoder/createWebVideoEncoder';
import type { BrowserFiles } from './BrowserFiles';
import type { PreviewState } from './PreviewState';

/** The WebCodecs encoder over the preview's files, with the fault that the controls inject. */
export function createDevVideoEncoder(
  files: BrowserFiles,
  previewState: PreviewState,
): VideoEncoder {
  const encoder = createWebVideoEncoder({
    readBlob(sourceUri) {
      const file = files.findFileByUrl(sourceUri);
      return file
        ? Promise.resolve(file)
        : Promise.reject(new Error(`No file at sourceUri ${sourceUri}`));
    },
    writeBlob: (outputPath, blob) => files.writeFile(outputPath, blob),
  });
  return {
    ...encoder,
    async encodePlan(renderPlan, outputPath) {
      if (previewState.values.shouldFailNextExport) {
        previewState.updateValues({ shouldFailNextExport: false });
        throw new EncodeError(
          'encodingFailed',
          'Injected fault: encodePlan failed',
        );
      }
      await encoder.encodePlan(renderPlan, outputPath);
    },
  };
}
