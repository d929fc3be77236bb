/** Random access to one file. */
export interface ByteSource {
  sizeBytes: number;
  /** Reads `startByte` (inclusive) to `endByte` (exclusive). */
  readRange: (startByte: number, endByte: number) => Promise<Uint8Array>;
}
