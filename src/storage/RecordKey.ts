import { z } from 'zod';

export interface DecodedValue<Value> {
  value: Value;
  /** The stored text of each record that failed validation. */
  invalidTexts: string[];
}

/** A key name together with the validation of its JSON value. */
export interface RecordKey<Value> {
  name: string;
  /** The value of a key that is absent, or whose text is invalid as a whole. */
  emptyValue: Value;
  decodeText(text: string): DecodedValue<Value>;
}

export const idSchema = z.string().min(1);

/** Returns undefined for malformed JSON, which no schema accepts. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A key that holds one record. It reads as null when absent or invalid. */
export function createRecordKey<Value>(
  name: string,
  schema: z.ZodType<Value>,
): RecordKey<Value | null> {
  return {
    name,
    emptyValue: null,
    decodeText(text) {
      const result = schema.safeParse(parseJson(text));
      return result.success
        ? { value: result.data, invalidTexts: [] }
        : { value: null, invalidTexts: [text] };
    },
  };
}

/** A key that holds an array of records, each validated separately. */
export function createListKey<Item>(
  name: string,
  itemSchema: z.ZodType<Item>,
): RecordKey<readonly Item[]> {
  return {
    name,
    emptyValue: [],
    decodeText(text) {
      const rawItems = parseJson(text);
      if (!Array.isArray(rawItems)) {
        return { value: [], invalidTexts: [text] };
      }
      const items: Item[] = [];
      const invalidTexts: string[] = [];
      for (const rawItem of rawItems) {
        const result = itemSchema.safeParse(rawItem);
        if (result.success) {
          items.push(result.data);
        } else {
          invalidTexts.push(JSON.stringify(rawItem));
        }
      }
      return { value: items, invalidTexts };
    },
  };
}
