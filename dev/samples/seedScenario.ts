import { v4 as createUuid } from 'uuid';

import { getDeadline } from '@/features/returns/deadline';
import { FREE_ENTITLEMENT } from '@/features/storage/entitlementSchema';
import { createReceiptFile, getProductImageFile } from '@/features/storage/filePaths';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { serializeChanges } from '@/features/storage/storageFormat';
import { findStoreByName } from '@/features/stores/searchStores';
import { addCalendarDays } from '@/lib/calendarDate';
import { getZonedDate, getZonedInstant } from '@/lib/timeZone';

import { getFileKey } from '../../test/fakes/fakeFileStore';
import type { FakeServices } from '../../test/fakes/fakeServices';
import { addSampleImage, getPictureUri } from './samplePages';
import { createSampleReceipt } from './sampleReceipt';
import type { SampleReturn } from './sampleReturns';
import type { Scenario } from './scenarios';

/** Builds the item and writes its picture and receipt files. */
function seedReturn(
  sample: SampleReturn,
  { clock, files, http, storePresets }: FakeServices,
): ReturnItem {
  const {
    title,
    storeName,
    price,
    currency = 'USD',
    windowDays = 30,
    picture,
    doneDaysAgo,
  } = sample;
  const id = createUuid();
  const today = getZonedDate(clock.getNow(), clock.getTimeZone());
  const getTimestamp = (date: string): string =>
    getZonedInstant(date, 8, clock.getTimeZone()).toISOString();
  const purchaseDate = addCalendarDays(today, sample.daysLeft - windowDays);
  const doneAt =
    doneDaysAgo === undefined ? null : getTimestamp(addCalendarDays(today, -doneDaysAgo));
  const receiptFile = sample.receipt && createReceiptFile(id);

  if (picture) files.contents.set(getFileKey(getProductImageFile(id)), getPictureUri(picture));
  if (receiptFile && sample.receipt === 'present') {
    files.contents.set(getFileKey(receiptFile), createSampleReceipt(purchaseDate).photoUri);
  }
  return {
    id,
    url: sample.hasLink === false ? null : `https://shop.example/p/${picture ?? 'item'}`,
    title,
    storeId: findStoreByName(storeName, storePresets, 'en-US')?.id ?? null,
    storeName,
    price,
    currency,
    imageUrl: picture ? addSampleImage(http, picture) : null,
    purchaseDate,
    windowDays,
    deadline: getDeadline(purchaseDate, windowDays),
    status: doneAt === null ? 'open' : 'done',
    doneAt,
    receiptPhotoPath: receiptFile?.path ?? null,
    notificationIds: [],
    createdAt: getTimestamp(purchaseDate),
    updatedAt: doneAt ?? getTimestamp(purchaseDate),
  };
}

export function seedScenario({ returns, isPro = false }: Scenario, services: FakeServices): void {
  const entries = serializeChanges({
    items: returns.map((sample) => seedReturn(sample, services)),
    entitlement: { ...FREE_ENTITLEMENT, isPro },
    hasRequestedNotifications: returns.length > 0 || undefined,
  });
  for (const [key, value] of Object.entries(entries)) services.storage.values.set(key, value);
}
