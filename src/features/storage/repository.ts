import { createEmitter } from '@/lib/emitter';
import { createSerialQueue } from '@/lib/serialQueue';
import type { KeyValueStorage } from '@/services/device';

import type { ReturnItem } from './returnItemSchema';
import {
  type Changes,
  getItemKey,
  readStoredData,
  serializeChanges,
  type StoredData,
} from './storageFormat';

export interface Transaction {
  /** The data at the start of the transaction. */
  data: StoredData;
  /** Writes `changes` in one batch. On rejection, storage and memory are unchanged. */
  commit(changes: Changes): Promise<void>;
  deleteItem(itemId: string): Promise<void>;
}

export interface CommitEvent {
  data: StoredData;
  /** `sync` marks a write that only records which notifications are scheduled. */
  origin: 'action' | 'sync';
}

export interface Repository {
  /** Resolves the data after all queued writes. Reads the storage until one read succeeds. */
  getData(): Promise<StoredData>;
  /** Runs `task` in the serial write queue. Rejects without running it when the read fails. */
  runTransaction<Result>(
    task: (transaction: Transaction) => Promise<Result>,
    origin?: CommitEvent['origin'],
  ): Promise<Result>;
  /** Returns the function that unsubscribes. */
  addCommitListener(listener: (event: CommitEvent) => void): () => void;
}

/** Keeps the identity of every unchanged item, so that memoized cards do not render again. */
function applyChanges(data: StoredData, changes: Changes): StoredData {
  const { items: changedItems, ...records } = changes;
  const nextData = {
    ...data,
    ...records,
    hasCorruptSettings: data.hasCorruptSettings && !changes.settings,
  };
  if (!changedItems) return nextData;

  const itemsById = new Map<string, ReturnItem>();
  for (const item of data.items) itemsById.set(item.id, item);
  for (const item of changedItems) itemsById.set(item.id, item);
  return {
    ...nextData,
    items: Array.from(itemsById.values()),
    corruptItemIds: data.corruptItemIds.filter((itemId) => !itemsById.has(itemId)),
  };
}

export function createRepository(storage: KeyValueStorage): Repository {
  const enqueue = createSerialQueue();
  const commits = createEmitter<CommitEvent>();
  let cachedData: StoredData | undefined;

  const runTransaction: Repository['runTransaction'] = (task, origin = 'action') =>
    enqueue(async () => {
      let data = (cachedData ??= await readStoredData(storage));
      function publishData(nextData: StoredData): void {
        data = cachedData = nextData;
        commits.emit({ data, origin });
      }
      return task({
        data,
        async commit(changes) {
          await storage.setMany(serializeChanges(changes));
          publishData(applyChanges(data, changes));
        },
        async deleteItem(itemId) {
          await storage.removeItem(getItemKey(itemId));
          publishData({ ...data, items: data.items.filter((item) => item.id !== itemId) });
        },
      });
    });

  return {
    getData: () => runTransaction(async ({ data }) => data),
    runTransaction,
    addCommitListener: commits.addListener,
  };
}
