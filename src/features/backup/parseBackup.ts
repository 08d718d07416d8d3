import { z } from 'zod';

import { getDeadline } from '@/features/returns/deadline';
import { instantSchema, returnItemSchema } from '@/features/storage/returnItemSchema';
import { settingsSchema } from '@/features/storage/settingsSchema';
import { memoize } from '@/lib/memoize';

import { BackupError, MAX_BACKUP_BYTES } from './backupError';

export const BACKUP_FORMAT_VERSION = 1;

// `deadline` is derived and the synchronization records belong to the exporting device, so no
// value of theirs makes a file invalid.
const backupSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: instantSchema,
  items: z.array(
    returnItemSchema.extend({
      deadline: z.string().catch(''),
      notificationIds: returnItemSchema.shape.notificationIds.catch([]),
    }),
  ),
  settings: settingsSchema.extend({
    lastSummaryScheduledFor: settingsSchema.shape.lastSummaryScheduledFor.catch(null),
  }),
});

const versionedSchema = z.object({ formatVersion: z.union([z.number(), z.string()]) });

export type BackupFile = z.infer<typeof backupSchema>;

function parseJson(text: string): unknown {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') throw new BackupError({ kind: 'empty' }, 'text is empty');
  // ASCII text saved as UTF-16 without a byte-order mark decodes as UTF-8 with NUL characters.
  if (json.includes('\0')) throw new BackupError({ kind: 'notUtf8' }, 'text contains NUL');
  if (!json.startsWith('{'))
    throw new BackupError({ kind: 'notBackup' }, 'text is not a JSON object');
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new BackupError({ kind: 'malformedJson' }, 'text is malformed JSON', { cause });
  }
}

/** Validates the whole file, drops unknown keys and recomputes deadlines. Throws `BackupError`. */
export function parseBackup(text: string): BackupFile {
  if (text.length > MAX_BACKUP_BYTES) {
    throw new BackupError({ kind: 'tooLarge' }, `text must not exceed ${MAX_BACKUP_BYTES} bytes`);
  }
  const json = parseJson(text);
  const version = versionedSchema.safeParse(json).data?.formatVersion;
  if (version === undefined)
    throw new BackupError({ kind: 'notBackup' }, 'formatVersion is missing');
  if (typeof version === 'number' && version !== BACKUP_FORMAT_VERSION) {
    throw new BackupError(
      { kind: 'unknownVersion', version },
      `formatVersion must be ${BACKUP_FORMAT_VERSION}, received ${version}`,
    );
  }

  const { data: backup, error } = backupSchema.safeParse(json);
  if (error) {
    const { path = [], message = '' } = error.issues[0] ?? {};
    throw new BackupError(
      { kind: 'invalidField', path },
      `${path.join('.')} is invalid: ${message}`,
    );
  }
  const getCachedDeadline = memoize(getDeadline);
  for (const item of backup.items)
    item.deadline = getCachedDeadline(item.purchaseDate, item.windowDays);
  return backup;
}
