import type { DecodedValue, RecordKey } from './RecordKey';

const MAX_CACHED_TEXT_LENGTH = 8_000_000;

/**
 * Skips parsing and validation when a key still has the text that was last decoded
 * or written. The store is still read, so it remains the only source of truth.
 */
export class DecodeCache {
  private readonly entryByKeyName = new Map<
    string,
    { text: string; decoded: DecodedValue<unknown> }
  >();
  private cachedTextLength = 0;

  decodeText<Value>(
    key: RecordKey<Value>,
    text: string | null,
  ): DecodedValue<Value> {
    if (text === null) {
      return { value: key.emptyValue, invalidTexts: [] };
    }
    const entry = this.entryByKeyName.get(key.name);
    if (entry?.text === text) {
      return entry.decoded as DecodedValue<Value>;
    }
    const decoded = key.decodeText(text);
    this.addEntry(key.name, text, decoded);
    return decoded;
  }

  encodeValue(keyName: string, value: unknown): string {
    const text = JSON.stringify(value);
    this.addEntry(keyName, text, { value, invalidTexts: [] });
    return text;
  }

  private addEntry(
    keyName: string,
    text: string,
    decoded: DecodedValue<unknown>,
  ): void {
    const replacedLength = this.entryByKeyName.get(keyName)?.text.length ?? 0;
    this.cachedTextLength += text.length - replacedLength;
    if (this.cachedTextLength > MAX_CACHED_TEXT_LENGTH) {
      this.entryByKeyName.clear();
      this.cachedTextLength = text.length;
    }
    this.entryByKeyName.set(keyName, { text, decoded });
  }
}
