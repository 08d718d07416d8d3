import { createReceiptFile, getProductImageFile } from '@/features/storage/filePaths';

import { createReturnItem, createReturnItems } from '../../../test/helpers/createReturnItem';
import { createTestContext } from '../../../test/helpers/createTestContext';
import { FreeLimitError } from './freeLimit';
import { createReturn, deleteReturn, setReturnStatus, updateReturn } from './returnActions';

describe('free limit', () => {
  test('counts missed items', async () => {
    const context = createTestContext({ items: createReturnItems(5, { daysLeft: -3 }) });
    await expect(createReturn(context, createReturnItem())).rejects.toThrow(FreeLimitError);
  });

  test('does not count done items', async () => {
    const context = createTestContext({ items: createReturnItems(5, { status: 'done' }) });
    await createReturn(context, createReturnItem());
    expect((await context.repository.getData()).items).toHaveLength(6);
  });

  test('gives the last slot to only one of two concurrent actions', async () => {
    const doneItem = createReturnItem({ status: 'done' });
    const context = createTestContext({ items: [...createReturnItems(4), doneItem] });
    const results = await Promise.allSettled([
      createReturn(context, createReturnItem()),
      setReturnStatus(context, { itemId: doneItem.id, status: 'open' }),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  test('accepts a repeated save of the fifth item', async () => {
    const context = createTestContext({ items: createReturnItems(4) });
    const item = createReturnItem();
    await Promise.all([createReturn(context, item), createReturn(context, item)]);
    expect((await context.repository.getData()).items).toHaveLength(5);
  });
});

describe('updatedAt', () => {
  async function editTitle(updatedAt: string, title: string) {
    const item = createReturnItem({ title: 'Kettle', updatedAt });
    const context = createTestContext({ items: [item] });
    await updateReturn(context, { itemId: item.id, fields: { title } });
    return (await context.repository.getData()).items[0]!.updatedAt;
  }

  test('becomes the time of the edit', async () => {
    expect(await editTitle('2027-01-01T00:00:00.000Z', 'Teapot')).toBe('2027-01-10T17:00:00.000Z');
  });

  test('still increases when the clock went back', async () => {
    expect(await editTitle('2027-06-01T00:00:00.000Z', 'Teapot')).toBe('2027-06-01T00:00:00.001Z');
  });

  test('stays when no field changes', async () => {
    expect(await editTitle('2027-01-01T00:00:00.000Z', 'Kettle')).toBe('2027-01-01T00:00:00.000Z');
  });
});

describe('deleteReturn', () => {
  test('deletes the receipt and the image', async () => {
    const item = createReturnItem();
    const receiptFile = createReceiptFile(item.id);
    const context = createTestContext({ items: [{ ...item, receiptPhotoPath: receiptFile.path }] });
    await context.files.writeText(receiptFile, '');
    await context.files.writeText(getProductImageFile(item.id), '');
    await deleteReturn(context, item.id);
    expect(context.files.contents.size).toBe(0);
  });

  test('ignores a receiptPhotoPath that names a directory', async () => {
    const item = createReturnItem({ receiptPhotoPath: 'receipts' });
    const context = createTestContext({ items: [item] });
    context.files.contents.set('documents/receipts/other.jpg', '');
    await deleteReturn(context, item.id);
    expect(context.files.contents.size).toBe(1);
  });
});
