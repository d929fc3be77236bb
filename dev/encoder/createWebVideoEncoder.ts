import { ALL_FORMATS, BlobSource, Input } from 'mediabunny';
import { EncodeError, type VideoEncoder } from '../../src/reels/VideoEncoder';
import { Emitter } from '../../src/utils/Emitter';
import { encodeMp4 } from './encodeMp4';

/** A rejection with an EncodeError is passed on as it is. */
interface BlobStore {
  readBlob: (sourceUri: string) => Promise<Blob>;
  writeBlob: (outputPath: string, blob: Blob) => Promise<void>;
}

function convertToEncodeError(cause: unknown): EncodeError {
  if (cause instanceof EncodeError) {
    return cause;
  }
  const isStorageFull =
    cause instanceof DOMException && cause.name === 'QuotaExceededError';
  const code = isStorageFull ? 'storageFull' : 'encodingFailed';
  return new EncodeError(code, String(cause), { cause });
}

/** Executes a render plan with WebCodecs, and writes H.264 and Opus in MP4. */
export function createWebVideoEncoder({
  readBlob,
  writeBlob,
}: BlobStore): VideoEncoder {
  const progressEmitter = new Emitter<number>();
  let isCancelled = false;

  return {
    async encodePlan(plan, outputPath) {
      isCancelled = false;
      const inputsByUri = new Map<string, Input>();

      async function openInput(sourceUri: string): Promise<Input> {
        const input =
          inputsByUri.get(sourceUri) ??
          new Input({
            formats: ALL_FORMATS,
            source: new BlobSource(await readBlob(sourceUri)),
          });
        inputsByUri.set(sourceUri, input);
        return input;
      }

      try {
        const blob = await encodeMp4(plan, openInput, frame => {
          if (isCancelled) {
            throw new EncodeError('cancelled', `Cancelled at frame ${frame}`);
          }
          progressEmitter.emit((frame + 1) / plan.frameCount);
        });
        await writeBlob(outputPath, blob);
      } catch (error) {
        throw convertToEncodeError(error);
      } finally {
        inputsByUri.forEach(input => input.dispose());
      }
    },
    onProgress: progressEmitter.subscribe,
    cancelEncode() {
      isCancelled = true;
    },
  };
}
