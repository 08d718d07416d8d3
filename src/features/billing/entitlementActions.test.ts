import type { Ownership } from '@/services/billing';

import { OWNED } from '../../../test/fakes/fakeBilling';
import { createReturnItems } from '../../../test/helpers/createReturnItem';
import { createTestContext } from '../../../test/helpers/createTestContext';
import { buyUpgrade, restorePurchase, watchEntitlement } from './entitlementActions';

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

async function readIsPro({ repository }: ReturnType<typeof createTestContext>) {
  await flushPromises();
  return (await repository.getData()).entitlement.isPro;
}

test('caches a purchase with its transaction', async () => {
  const context = createTestContext();
  await buyUpgrade(context);
  expect(JSON.parse(context.storage.values.get('entitlement')!)).toEqual({
    isPro: true,
    productId: 'app.keepby.pro',
    transactionId: 'sandbox-1',
    verifiedAt: '2027-01-10T17:00:00.000Z',
  });
});

test.each([
  ['unknown', true],
  ['pending', true],
  ['notOwned', false],
] as const)('a launch check that returns %s leaves isPro %s', async (status, expected) => {
  const context = createTestContext({ isPro: true });
  context.billing.ownership = { status };
  watchEntitlement(context);
  expect(await readIsPro(context)).toBe(expected);
});

test('a rejected restore does not downgrade', async () => {
  const context = createTestContext({ isPro: true });
  jest.spyOn(context.billing, 'restore').mockRejectedValue(new Error('offline'));
  await expect(restorePurchase(context)).rejects.toThrow('offline');
  expect(await readIsPro(context)).toBe(true);
});

test('a resume check finds a purchase that completed in the background', async () => {
  const context = createTestContext();
  watchEntitlement(context);
  await flushPromises();
  context.billing.ownership = OWNED;
  context.lifecycle.emitResume();
  expect(await readIsPro(context)).toBe(true);
});

test('a check that started before a purchase does not undo it', async () => {
  const context = createTestContext();
  let resolveCheck: (ownership: Ownership) => void = () => undefined;
  context.billing.isEntitled = () => new Promise((resolve) => (resolveCheck = resolve));
  watchEntitlement(context);
  await buyUpgrade(context);
  resolveCheck({ status: 'notOwned' });
  expect(await readIsPro(context)).toBe(true);
});

test('a refund keeps every item open', async () => {
  const items = createReturnItems(8);
  const context = createTestContext({ items, isPro: true });
  await restorePurchase(context);
  expect(await context.repository.getData()).toMatchObject({
    items,
    entitlement: { isPro: false },
  });
});
