import type { ActionContext } from '@/features/storage/actionContext';
import { createTemporaryFile } from '@/features/storage/filePaths';
import type { Settings } from '@/features/storage/settingsSchema';

export function updateSettings(
  { repository }: ActionContext,
  changes: Partial<Settings>,
): Promise<void> {
  return repository.runTransaction(({ data, commit }) =>
    commit({ settings: { ...data.settings, ...changes } }),
  );
}

export async function shareCrashLog({
  crashReporter,
  files,
  shareSheet,
}: ActionContext): Promise<'shared' | 'empty'> {
  const log = await crashReporter.readLog();
  if (log === '') return 'empty';
  const file = createTemporaryFile('keepby-crash-log.txt');
  await files.writeText(file, log);
  await shareSheet.shareFile(file, 'text/plain');
  return 'shared';
}
