import { createReturnItem } from '../../../test/helpers/createReturnItem';
import { createTestContext } from '../../../test/helpers/createTestContext';
import { captureReceipt } from './receiptActions';

function createContext() {
  const item = createReturnItem();
  const context = createTestContext({ items: [item] });
  return {
    context,
    itemId: item.id,
    takePhoto: () => captureReceipt(context, { itemId: item.id, source: 'camera' }),
  };
}

test('stores a relative path that contains the item id', async () => {
  const { context, itemId, takePhoto } = createContext();
  await takePhoto();
  expect((await context.repository.getData()).items[0]!.receiptPhotoPath).toMatch(
    new RegExp(`^receipts/${itemId}_`),
  );
});

test('leaves only the new file after a replacement', async () => {
  const { context, takePhoto } = createContext();
  await takePhoto();
  context.photoPicker.photoUri = 'second photo';
  await takePhoto();
  expect([...context.files.contents.values()]).toEqual(['second photo']);
});

test('does not open the library after a cancelled camera', async () => {
  const { context, takePhoto } = createContext();
  context.photoPicker.statuses.camera = 'cancelled';
  expect(await takePhoto()).toEqual({ camera: 'cancelled' });
});
