import { keyNames } from '../storage/keyNames';
import { createRecordKey } from '../storage/RecordKey';
import type { Reader, Transaction } from '../storage/Transaction';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './model';

const settingsKey = createRecordKey(keyNames.settings, settingsSchema);

export async function readSettings(reader: Reader): Promise<Settings> {
  return (await reader.getValue(settingsKey)) ?? DEFAULT_SETTINGS;
}

export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = await readSettings(transaction);
  transaction.setValue(
    settingsKey,
    settingsSchema.parse({ ...settings, ...changes }),
  );
}
