import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { formatCount } from '@/lib/text';

import type { ImportResult } from './backupActions';
import { BackupError, type BackupProblem, MAX_BACKUP_BYTES } from './backupError';

const FIELD_NAMES: Record<PropertyKey, string | undefined> = {
  id: 'ID',
  url: 'link',
  title: 'item name',
  storeId: 'store',
  storeName: 'store',
  price: 'price',
  currency: 'currency',
  imageUrl: 'picture link',
  purchaseDate: 'purchase date',
  windowDays: 'return window',
  status: 'status',
  doneAt: 'completion time',
  receiptPhotoPath: 'receipt',
  createdAt: 'creation time',
  updatedAt: 'edit time',
} satisfies Partial<Record<keyof ReturnItem, string>>;

function describeInvalidField([section, index, field = '']: readonly PropertyKey[]): string {
  if (section === 'formatVersion') return 'The format number in this backup is invalid.';
  if (section === 'settings') return 'The settings in this backup are missing or invalid.';
  if (section === 'exportedAt') return 'The export date in this backup is missing or invalid.';
  if (typeof index !== 'number') return 'The list of returns in this backup is missing or invalid.';
  return `Return ${index + 1} in this backup has a missing or invalid ${FIELD_NAMES[field] ?? 'entry'}.`;
}

function describeProblem(problem: BackupProblem): [title: string, cause: string] {
  switch (problem.kind) {
    case 'tooLarge':
      return [
        'That file is too large',
        `Keepby imports backups of up to ${MAX_BACKUP_BYTES / 1024 / 1024} MB.`,
      ];
    case 'empty':
      return [
        'That file is empty',
        'If it’s stored in the cloud, download it first and try again.',
      ];
    case 'notUtf8':
      return [
        'That file isn’t readable text',
        'Pick a Keepby backup. If you edited yours, save it again as UTF-8.',
      ];
    case 'notBackup':
      return [
        'That isn’t a Keepby backup',
        'Look for a file whose name starts with “keepby-backup”.',
      ];
    case 'malformedJson':
      return [
        'That backup is damaged',
        'It was cut short or changed after it was made. Try another copy.',
      ];
    case 'unknownVersion':
      return [
        'That backup is from another version',
        `It uses format ${problem.version}, which this version can’t read. Update Keepby and try again.`,
      ];
    case 'invalidField':
      return ['That backup has a problem', describeInvalidField(problem.path)];
  }
}

export function describeImportError(error: Error): { title: string; message: string } {
  const [title, cause] =
    error instanceof BackupError
      ? describeProblem(error.problem)
      : [
          'Couldn’t import',
          'The file couldn’t be opened or saved. Check your phone’s free space and try again.',
        ];
  return { title, message: `${cause} Your list hasn’t changed.` };
}

export function describeImportResult({
  changesSettings,
  addedCount,
  updatedCount,
  unchangedCount,
  overLimitCount,
}: ImportResult): string {
  const sentences = [`${formatCount(addedCount, 'return')} added, ${updatedCount} updated.`];
  if (unchangedCount > 0) sentences.push(`${unchangedCount} already up to date.`);
  if (overLimitCount > 0) {
    sentences.push(
      `${overLimitCount} imported as done because of the free limit. To reopen them all, upgrade and import this file again.`,
    );
  }
  if (changesSettings) sentences.push('Your reminder settings now match the backup.');
  return sentences.join(' ');
}
