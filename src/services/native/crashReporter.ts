import RNFS from 'react-native-fs';

import { createSerialQueue } from '@/lib/serialQueue';
import type { CrashReporter } from '@/services/device';
import type { FileLocation } from '@/services/files';

import { deleteIfExists, prepareDestination, resolvePath } from './fileSystem';
import { formatCrashEntry } from './formatCrashEntry';

const LOG_FILE: FileLocation = { root: 'documents', path: 'diagnostics/errors.log' };
/** Exists while reporting is disabled, so that the setting applies before storage is read. */
const DISABLED_MARKER_FILE: FileLocation = { root: 'documents', path: 'diagnostics/disabled' };
const MAX_ENTRY_COUNT = 50;
const ENTRY_SEPARATOR = '\n\n';

async function readEntries(): Promise<string[]> {
  const path = resolvePath(LOG_FILE);
  const log = (await RNFS.exists(path)) ? await RNFS.readFile(path, 'utf8') : '';
  return log === '' ? [] : log.split(ENTRY_SEPARATOR);
}

async function appendEntries(newEntries: string[]): Promise<void> {
  const entries = [...(await readEntries()), ...newEntries].slice(-MAX_ENTRY_COUNT);
  await RNFS.writeFile(await prepareDestination(LOG_FILE), entries.join(ENTRY_SEPARATOR), 'utf8');
}

/** Calls run in order, so `readLog` settles only after every earlier `recordError` has finished. */
export function createCrashReporter(appVersion: string): CrashReporter {
  const enqueue = createSerialQueue();
  // Holds the entries of a failed write, and that failure, for `readLog` and the next write.
  let unsavedEntries: string[] = [];

  function addUnsavedEntry(error: unknown, operation: string): void {
    const entry = formatCrashEntry(error, operation, appVersion);
    unsavedEntries = [...unsavedEntries, entry].slice(-MAX_ENTRY_COUNT);
  }

  return {
    setEnabled: (isEnabled) =>
      enqueue(async () => {
        if (isEnabled) return deleteIfExists(resolvePath(DISABLED_MARKER_FILE));
        unsavedEntries = [];
        await deleteIfExists(resolvePath(LOG_FILE));
        await RNFS.writeFile(await prepareDestination(DISABLED_MARKER_FILE), '', 'utf8');
      }),
    recordError(error, operation) {
      void enqueue(async () => {
        try {
          if (await RNFS.exists(resolvePath(DISABLED_MARKER_FILE))) return;
          addUnsavedEntry(error, operation);
          await appendEntries(unsavedEntries);
          unsavedEntries = [];
        } catch (writeError) {
          addUnsavedEntry(writeError, 'writeCrashLog');
        }
      });
    },
    readLog: () =>
      enqueue(async () => [...(await readEntries()), ...unsavedEntries].join(ENTRY_SEPARATOR)),
  };
}
