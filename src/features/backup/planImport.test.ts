import { FREE_ENTITLEMENT } from '@/features/storage/entitlementSchema';
import { createReceiptFile } from '@/features/storage/filePaths';

import { createReturnItem, createReturnItems, TODAY } from '../../../test/helpers/createReturnItem';
import { planImport } from './planImport';

type Items = ReturnType<typeof createReturnItems>;

function buildPlan(
  fileItems: Items,
  items: Items = [],
  { isPro = false, receiptPaths = [] as string[] } = {},
) {
  return planImport({
    fileItems,
    data: { items, entitlement: { ...FREE_ENTITLEMENT, isPro } },
    receiptPaths: new Set(receiptPaths),
    now: new Date('2027-01-10T17:00:00Z'),
    today: TODAY,
  });
}

const listOpenTitles = (items: Items) =>
  items.filter(({ status }) => status === 'open').map(({ title }) => title);

describe('merging', () => {
  const localItem = createReturnItem({ title: 'Local', updatedAt: '2027-01-05T12:00:00.000Z' });

  test.each([
    ['newer', '2027-01-05T08:00:00-05:00', 1],
    ['equally old', '2027-01-05T14:00:00+02:00', 1],
    ['older', '2027-01-05T13:00:00+02:00', 0],
  ])('a file item that is %s (%s) makes %i updates', (_description, updatedAt, updatedCount) => {
    expect(buildPlan([{ ...localItem, title: 'File', updatedAt }], [localItem])).toMatchObject({
      updatedCount,
      addedCount: 0,
    });
  });

  test('counts an identical item as unchanged', () => {
    expect(buildPlan([{ ...localItem }], [localItem])).toMatchObject({
      items: [],
      unchangedCount: 1,
    });
  });

  test('keeps the newest of two file items with one id', () => {
    const olderItem = { ...localItem, title: 'Older', updatedAt: '2027-01-01T00:00:00Z' };
    expect(buildPlan([localItem, olderItem]).items).toEqual([localItem]);
  });

  test('ignores notificationIds of the file', () => {
    expect(
      buildPlan([{ ...localItem, notificationIds: ['stale'] }]).items[0]!.notificationIds,
    ).toEqual([]);
  });
});

describe('receipt photos', () => {
  const item = createReturnItem();
  const receiptPhotoPath = createReceiptFile(item.id).path;

  test('keeps the photo of this device', () => {
    const { items } = buildPlan([{ ...item, title: 'File' }], [{ ...item, receiptPhotoPath }]);
    expect(items).toMatchObject([{ title: 'File', receiptPhotoPath }]);
  });

  test('ignores a path whose file is absent', () => {
    expect(buildPlan([{ ...item, receiptPhotoPath }]).items[0]!.receiptPhotoPath).toBeNull();
  });

  test('keeps a path whose file exists', () => {
    expect(
      buildPlan([{ ...item, receiptPhotoPath }], [], { receiptPaths: [receiptPhotoPath] }).items,
    ).toMatchObject([{ receiptPhotoPath }]);
  });
});

describe('free limit', () => {
  test('gives the remaining slots to the nearest unexpired deadlines', () => {
    const fileItems = [30, -1, 0, 9].map((daysLeft) =>
      createReturnItem({ daysLeft, title: String(daysLeft) }),
    );
    expect(listOpenTitles(buildPlan(fileItems, createReturnItems(3)).items)).toEqual(['0', '9']);
  });

  test('never closes an item that is open on this device', () => {
    const localItems = createReturnItems(7);
    const plan = buildPlan(
      localItems.map((item) => ({ ...item, price: 1 })),
      localItems,
    );
    expect(listOpenTitles(plan.items)).toHaveLength(7);
  });

  test('does not close an item that the limit closed on another device', () => {
    const localItems = createReturnItems(7);
    expect(buildPlan(buildPlan(localItems).items, localItems, { isPro: true }).items).toEqual([]);
  });

  test('reuses the slot of an item that the file marks done', () => {
    const localItems = createReturnItems(5);
    expect(
      buildPlan(
        [
          { ...localItems[0]!, status: 'done', updatedAt: '2027-01-09T00:00:00Z' },
          createReturnItem(),
        ],
        localItems,
      ).overLimitCount,
    ).toBe(0);
  });

  test('importing again after an upgrade reopens what the limit closed', () => {
    const fileItems = createReturnItems(7);
    const secondPlan = buildPlan(fileItems, buildPlan(fileItems).items, { isPro: true });
    expect(secondPlan.items).toEqual(fileItems.slice(5));
  });
});
