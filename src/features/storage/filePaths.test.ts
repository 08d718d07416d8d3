import { createReturnItem } from '../../../test/helpers/createReturnItem';
import { createReceiptFile, getReceiptFile } from './filePaths';

const { id } = createReturnItem();

test('getReceiptFile accepts a generated path', () => {
  const file = createReceiptFile(id);
  expect(getReceiptFile({ id, receiptPhotoPath: file.path })).toEqual(file);
});

test.each([
  ['an empty path', ''],
  ['the directory', 'receipts'],
  ['a parent segment', `receipts/${id}_/../../images`],
  ['an absolute path', `/${createReceiptFile(id).path}`],
  ['the photo of another item', createReceiptFile(createReturnItem().id).path],
])('getReceiptFile rejects %s', (_description, receiptPhotoPath) => {
  expect(getReceiptFile({ id, receiptPhotoPath })).toBeNull();
});
