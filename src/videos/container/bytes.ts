export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Maps each byte to the character with that code, so that 0xA9 in a box type gives ©. */
export function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
}

/** Drops the length prefixes, terminators and padding that surround text in boxes. */
export function decodePrintableText(bytes: Uint8Array): string {
  return decodeLatin1(bytes)
    .replace(/[^ -~]/g, '')
    .trim();
}

export function readUint64(view: DataView, byteOffset: number): number {
  return view.getUint32(byteOffset) * 2 ** 32 + view.getUint32(byteOffset + 4);
}
