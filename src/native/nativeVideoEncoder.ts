import {
  ENCODE_ERROR_CODES,
  EncodeError,
  type VideoEncoder,
} from '../reels/VideoEncoder';
import { getRejectionCode } from './getRejectionCode';
import { getAbsolutePath } from './nativeFileStore';
import NativeVideoEncoder from './specs/NativeVideoEncoder';

export const nativeVideoEncoder: VideoEncoder = {
  async encodePlan(renderPlan, outputPath) {
    try {
      await NativeVideoEncoder.encodePlan(
        JSON.stringify(renderPlan),
        getAbsolutePath(outputPath),
      );
    } catch (error) {
      throw new EncodeError(
        getRejectionCode(error, ENCODE_ERROR_CODES) ?? 'encodingFailed',
        `encodePlan failed for outputPath ${outputPath}`,
        { cause: error },
      );
    }
  },
  onProgress(listener) {
    const subscription = NativeVideoEncoder.onProgress(listener);
    return () => subscription.remove();
  },
  cancelEncode: () => NativeVideoEncoder.cancelEncode(),
};
