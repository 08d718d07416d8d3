import { screen } from '@testing-library/react-native';

import { readStoredData } from '@/features/storage/storageFormat';

import { OWNED } from '../../test/fakes/fakeBilling';
import { createReturnItems } from '../../test/helpers/createReturnItem';
import { createSeededServices } from '../../test/helpers/createTestContext';
import {
  emitEvent,
  fillManualReturn,
  getField,
  pressButtons,
  renderApp,
} from '../../test/helpers/renderApp';

async function openPaywall(services = createSeededServices()) {
  await renderApp(services);
  await pressButtons('Settings', 'Upgrade');
  return services;
}

test.each([
  ['cancelled', /Purchase cancelled/],
  ['failed', /didn’t go through/],
  ['pending', /waiting for approval/],
] as const)('a %s purchase shows a message and changes nothing', async (status, expected) => {
  const { billing, storage } = await openPaywall();
  billing.purchaseResult = { status };
  await pressButtons('Buy for $4.99');
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect((await readStoredData(storage)).entitlement.isPro).toBe(false);
});

test('closes when a pending purchase is approved', async () => {
  const { billing } = await openPaywall();
  await emitEvent(() => billing.emitOwnership(OWNED));
  expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen();
});

test('Restore returns to the previous screen', async () => {
  const { billing } = await openPaywall();
  billing.restoreResult = OWNED;
  await pressButtons('Restore');
  expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen();
});

test('loads an unavailable price again', async () => {
  const services = createSeededServices();
  services.billing.price = null;
  await openPaywall(services);
  services.billing.price = '4,99 €';
  await pressButtons('Try again');
  expect(screen.getByText('Buy for 4,99 €')).toBeOnTheScreen();
});

test('says that missed returns count toward the limit', async () => {
  await renderApp(
    createSeededServices({
      items: [...createReturnItems(3), ...createReturnItems(2, { daysLeft: -1 })],
    }),
  );
  await pressButtons('Add a return', 'Upgrade');
  expect(screen.getByText(/2 missed returns count toward the limit/)).toBeOnTheScreen();
});

test('Not now returns to the Add form with its draft', async () => {
  await renderApp(createSeededServices({ items: createReturnItems(5) }));
  await fillManualReturn('Sixth');
  await pressButtons('Save return', 'Not now');
  expect(getField('Item')).toHaveDisplayValue('Sixth');
});
