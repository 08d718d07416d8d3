import { screen } from '@testing-library/react-native';

import { OWNED } from '../fakes/fakeBilling';
import { createReturnItems } from '../helpers/createReturnItem';
import { createSeededServices } from '../helpers/createTestContext';
import {
  fillManualReturn,
  getField,
  pressButtons,
  readItems,
  renderApp,
} from '../helpers/renderApp';

async function saveSixthItem() {
  const services = await renderApp(createSeededServices({ items: createReturnItems(5) }));
  await fillManualReturn('Sixth');
  await pressButtons('Save return');
  return services;
}

test('check 8: opens the Paywall for a 6th open item and creates nothing', async () => {
  const services = await saveSixthItem();
  expect(screen.getByText('Track every return')).toBeOnTheScreen();
  expect(await readItems(services)).toHaveLength(5);
});

describe('check 9: purchase', () => {
  test('saves the kept draft as a 6th item', async () => {
    const services = await saveSixthItem();
    await pressButtons('Buy for $4.99', 'Save return');
    expect((await readItems(services)).at(5)).toMatchObject({ title: 'Sixth', status: 'open' });
  });

  test('enables exports', async () => {
    const { shareSheet } = await renderApp(createSeededServices({ items: createReturnItems(1) }));
    await pressButtons('Settings', 'Upgrade', 'Buy for $4.99', 'CSV spreadsheet');
    expect(shareSheet.sharedFiles).toMatchObject([{ fileName: 'keepby-returns-2027-01-10.csv' }]);
  });

  test('enables custom reminder days', async () => {
    await renderApp(createSeededServices());
    await pressButtons('Settings', 'Upgrade', 'Buy for $4.99', 'Reminder days');
    expect(getField('Days before the deadline')).toBeOnTheScreen();
  });
});

test('check 10: Restore upgrades a fresh install', async () => {
  const { billing } = await renderApp(createSeededServices());
  billing.restoreResult = OWNED;
  await pressButtons('Settings', 'Restore purchase');
  expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen();
});
