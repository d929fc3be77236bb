import { CodedError } from '../utils/CodedError';
import type { Unsubscribe } from '../utils/Unsubscribe';
import type { RenderPlan } from './RenderPlan';

export const ENCODE_ERROR_CODES = [
  'storageFull',
  'encodingFailed',
  'sourceMissing',
  'interrupted',
  'cancelled',
] as const;
export type EncodeErrorCode = (typeof ENCODE_ERROR_CODES)[number];

export class EncodeError extends CodedError<EncodeErrorCode> {}

/** Executes one render plan at a time. */
export interface VideoEncoder {
  /**
   * Writes an MP4 to `outputPath`, a FileStore path whose directory exists, and replaces
   * any file there. Deletes the partial file before it rejects with an EncodeError.
   */
  encodePlan(renderPlan: RenderPlan, outputPath: string): Promise<void>;
  /** Reports the completed fraction of the running encode, in 0..1. */
  onProgress(listener: (fraction: number) => void): Unsubscribe;
  /** Makes the running `encodePlan` reject with `cancelled`. Does nothing when idle. */
  cancelEncode(): void;
}
