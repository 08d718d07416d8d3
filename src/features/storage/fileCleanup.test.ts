import { getFileKey } from '../../../test/fakes/fakeFileStore';
import { createReturnItem } from '../../../test/helpers/createReturnItem';
import { createTestContext } from '../../../test/helpers/createTestContext';
import { cleanUpFiles } from './fileCleanup';
import { createReceiptFile } from './filePaths';

test('deletes temporary files and files that no item references', async () => {
  const context = createTestContext();
  for (const key of [
    'cache/temporary/a/b.csv',
    'documents/receipts/a.jpg',
    'documents/images/b.jpg',
  ]) {
    context.files.contents.set(key, '');
  }
  await cleanUpFiles(context);
  expect(context.files.contents.size).toBe(0);
});

test('keeps the files of an item', async () => {
  const item = createReturnItem();
  const receiptFile = createReceiptFile(item.id);
  const context = createTestContext({ items: [{ ...item, receiptPhotoPath: receiptFile.path }] });
  context.files.contents
    .set(getFileKey(receiptFile), '')
    .set(`documents/images/${item.id}.jpg`, '');
  await cleanUpFiles(context);
  expect(context.files.contents.size).toBe(2);
});

test('keeps the files of a corrupt item', async () => {
  const { id } = createReturnItem();
  const context = createTestContext();
  context.storage.values.set(`item:${id}`, '{');
  context.files.contents.set(getFileKey(createReceiptFile(id)), '');
  await cleanUpFiles(context);
  expect(context.files.contents.size).toBe(1);
});
