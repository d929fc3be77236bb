// Hermes provides this global but React Native declares no type for it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export function getUtf8ByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}
