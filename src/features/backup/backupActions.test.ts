import fc from 'fast-check';

import backup from '../../../test/fixtures/backup-format-1.json';
import { PROPERTY_OPTIONS, returnListArbitrary } from '../../../test/helpers/arbitraries';
import { createTestContext } from '../../../test/helpers/createTestContext';
import { exportBackup, importBackup } from './backupActions';
import { parseBackup } from './parseBackup';

function importText(context: ReturnType<typeof createTestContext>, text = JSON.stringify(backup)) {
  return importBackup(context, { backup: parseBackup(text), confirmedOverLimitCount: 0 });
}

test('any valid list survives an export and an import', async () => {
  await fc.assert(
    fc.asyncProperty(returnListArbitrary, async (items) => {
      const source = createTestContext({ items });
      await exportBackup(source, 'share');
      const target = createTestContext({ isPro: true });
      await importText(target, source.shareSheet.sharedFiles[0]!.text);
      expect((await target.repository.getData()).items).toEqual(items);
    }),
    PROPERTY_OPTIONS,
  );
});

test('commits in one batch', async () => {
  const context = createTestContext();
  const setMany = jest.spyOn(context.storage, 'setMany');
  await importText(context);
  expect(setMany).toHaveBeenCalledTimes(1);
});

test('imports the reminder settings but not the crash-report toggle or the summary record', async () => {
  const context = createTestContext();
  await importText(context);
  expect((await context.repository.getData()).settings).toEqual({
    ...backup.settings,
    crashReportsEnabled: true,
    lastSummaryScheduledFor: null,
  });
});

test('ignores an entitlement in the file', async () => {
  const context = createTestContext();
  await importText(context, JSON.stringify({ ...backup, entitlement: { isPro: true } }));
  expect((await context.repository.getData()).entitlement.isPro).toBe(false);
});

test('repairs a corrupt item', async () => {
  const context = createTestContext();
  context.storage.values.set(`item:${backup.items[0]!.id}`, '{');
  await importText(context);
  expect((await context.repository.getData()).corruptItemIds).toEqual([]);
});

test('reports changed settings only when they differ', async () => {
  const context = createTestContext();
  const results = [await importText(context), await importText(context)];
  expect(results.map(({ changesSettings }) => changesSettings)).toEqual([true, false]);
});
