import type { ActionContext } from '@/features/storage/actionContext';
import {
  createTemporaryFile,
  getChildLocation,
  RECEIPT_DIRECTORY,
} from '@/features/storage/filePaths';
import { getZonedDate } from '@/lib/timeZone';

import { BackupError, MAX_BACKUP_BYTES } from './backupError';
import { BACKUP_FORMAT_VERSION, type BackupFile, parseBackup } from './parseBackup';
import { type ImportPlan, planImport } from './planImport';

const BACKUP_MIME_TYPE = 'application/json';

export type BackupDestination = 'share' | 'save';

/** `shared` does not mean saved: the share sheet does not report what the chosen app did. */
export async function exportBackup(
  { repository, clock, files, shareSheet, documentPicker }: ActionContext,
  destination: BackupDestination,
): Promise<'shared' | 'saved' | 'cancelled'> {
  const { items, settings } = await repository.getData();
  const now = clock.getNow();
  const backup: BackupFile = {
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    items: [...items],
    settings,
  };
  const file = createTemporaryFile(`keepby-backup-${getZonedDate(now, clock.getTimeZone())}.json`);
  await files.writeText(file, JSON.stringify(backup));
  if (destination === 'save') return documentPicker.saveFile(file, BACKUP_MIME_TYPE);
  await shareSheet.shareFile(file, BACKUP_MIME_TYPE);
  return 'shared';
}

/** Resolves null when the user cancels. Rejects with `BackupError` for a refused file. */
export async function pickBackup({ documentPicker }: ActionContext): Promise<BackupFile | null> {
  const result = await documentPicker.pickTextFile(MAX_BACKUP_BYTES);
  if (result.status === 'cancelled') return null;
  if (result.status === 'picked') return parseBackup(result.text);
  throw new BackupError({ kind: result.status }, `pickTextFile returned status ${result.status}`);
}

export interface ImportRequest {
  backup: BackupFile;
  /** How many items the user has agreed to import as done. */
  confirmedOverLimitCount: number;
}

export interface ImportResult extends ImportPlan {
  /** False when nothing was written because `overLimitCount` needs the user's confirmation. */
  isCommitted: boolean;
  changesSettings: boolean;
}

/** Commits in one batch. The entitlement and the crash-report toggle never change. */
export function importBackup(
  { repository, clock, files }: ActionContext,
  { backup, confirmedOverLimitCount }: ImportRequest,
): Promise<ImportResult> {
  return repository.runTransaction(async ({ data, commit }) => {
    const receiptNames = await files.listFileNames(RECEIPT_DIRECTORY);
    const now = clock.getNow();
    const plan = planImport({
      fileItems: backup.items,
      data,
      receiptPaths: new Set(
        receiptNames.map((name) => getChildLocation(RECEIPT_DIRECTORY, name).path),
      ),
      now,
      today: getZonedDate(now, clock.getTimeZone()),
    });

    const { remindersEnabled, dailySummaryEnabled, reminderDays } = backup.settings;
    const settings = { ...data.settings, remindersEnabled, dailySummaryEnabled, reminderDays };
    const changesSettings = JSON.stringify(settings) !== JSON.stringify(data.settings);
    const isCommitted = plan.overLimitCount <= confirmedOverLimitCount;
    if (isCommitted) await commit({ items: plan.items, settings });
    return { ...plan, changesSettings, isCommitted };
  });
}
