import { EncodeError, type VideoEncoder } from '../../src/reels/VideoEncoder';
import { createWebVideoEncoder } from '../encoder/createWebVideoEncoder';
import type { BrowserFiles } from './BrowserFiles';
import type { PreviewState } from './PreviewState';

/** The WebCodecs encoder over the preview's files, with the fault that the controls inject. */
export function createDevVideoEncoder(
  files: BrowserFiles,
  previewState: PreviewState,
): VideoEncoder {
  return createWebVideoEncoder({
    readBlob(sourceUri) {
      const file = files.findFileByUrl(sourceUri);
      if (previewState.values.shouldFailNextExport) {
        previewState.updateValues({ shouldFailNextExport: false });
        return Promise.reject(
          new EncodeError(
            'encodingFailed',
            'Injected fault: encodePlan failed',
          ),
        );
      }
      return file
        ? Promise.resolve(file)
        : Promise.reject(
            new EncodeError('sourceMissing', `No file at ${sourceUri}`),
          );
    },
    writeBlob: (outputPath, blob) => files.writeFile(outputPath, blob),
  });
}
