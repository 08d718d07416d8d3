import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createSerialQueue } from '@/lib/serialQueue';
import type { KeyValueStorage } from '@/services/device';

type Values = Record<string, string | null>;

const DATABASE_NAME = 'keepby';
const UNDO_KEY_PREFIX = 'undoLog/';

// Every library call binds one SQL variable per key; `setMany` does so when it reads its rows back.
// SQLite allows 999 before Android 12. An undo record holds the values of one batch and must also
// stay below Android's 2 MB row limit.
const BATCH_SIZE = 100;

function splitIntoBatches<Element>(elements: readonly Element[]): Element[][] {
  return Array.from({ length: Math.ceil(elements.length / BATCH_SIZE) }, (_, index) =>
    elements.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/**
 * Each batch is its own transaction, so the previous values are saved first. Removing the undo log
 * is the commit; until then `rollBackUndoLog` reverts the write.
 */
async function writeWithUndoLog(
  database: AsyncStorage,
  batches: [string, string][][],
): Promise<void> {
  const undoLog: Record<string, string> = {};
  for (const [index, batch] of batches.entries()) {
    const previousValues = await database.getMany(batch.map(([key]) => key));
    undoLog[`${UNDO_KEY_PREFIX}${index}`] = JSON.stringify(previousValues);
  }
  await database.setMany(undoLog);
  for (const batch of batches) await database.setMany(Object.fromEntries(batch));
  await database.removeMany(Object.keys(undoLog));
}

/** Idempotent, so an interrupted rollback can run again. */
async function rollBackUndoLog(database: AsyncStorage): Promise<void> {
  const undoKeys = (await database.getAllKeys()).filter((key) => key.startsWith(UNDO_KEY_PREFIX));
  for (const undoKey of undoKeys) {
    const previousValues = JSON.parse((await database.getItem(undoKey)) ?? '{}') as Values;
    const addedKeys: string[] = [];
    const replacedEntries: Record<string, string> = {};
    for (const [key, value] of Object.entries(previousValues)) {
      if (value === null) addedKeys.push(key);
      else replacedEntries[key] = value;
    }
    await database.removeMany(addedKeys);
    await database.setMany(replacedEntries);
    await database.removeItem(undoKey);
  }
}

export function createStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);
  const enqueue = createSerialQueue();
  // Initially true, because the previous process may have ended during a write.
  let mayHaveUndoLog = true;

  function runAfterRollback<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      if (mayHaveUndoLog) await rollBackUndoLog(database);
      mayHaveUndoLog = false;
      return task();
    });
  }

  return {
    getAllKeys: () => runAfterRollback(() => database.getAllKeys()),
    getMany: (keys) =>
      runAfterRollback(async () => {
        const values: Values = {};
        for (const batch of splitIntoBatches(keys)) {
          Object.assign(values, await database.getMany(batch));
        }
        return values;
      }),
    setMany: (entries) =>
      runAfterRollback(async () => {
        const batches = splitIntoBatches(Object.entries(entries));
        if (batches.length <= 1) return database.setMany(entries);
        mayHaveUndoLog = true;
        await writeWithUndoLog(database, batches);
        mayHaveUndoLog = false;
      }),
    removeItem: (key) => runAfterRollback(() => database.removeItem(key)),
  };
}
