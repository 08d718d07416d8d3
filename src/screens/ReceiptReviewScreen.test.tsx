import { screen } from '@testing-library/react-native';

import { createReturnItem } from '../../test/helpers/createReturnItem';
import { createSeededServices } from '../../test/helpers/createTestContext';
import {
  pressButtons,
  pressControl,
  readItems,
  renderApp,
  restartApp,
  runCardAction,
} from '../../test/helpers/renderApp';

async function openDetail() {
  const item = createReturnItem({
    title: 'Kettle',
    storeId: null,
    storeName: 'Market',
    windowDays: 60,
  });
  const services = await renderApp(createSeededServices({ items: [item] }));
  services.ocr.text = 'SAMPLE SHOP\n01/08/2027 14:32\nCARD 4111';
  await runCardAction('Kettle', 'activate');
  return services;
}

const takePhoto = () => pressButtons('Add receipt', 'Take a photo');

test('previews how far the deadline moves', async () => {
  await openDetail();
  await takePhoto();
  expect(screen.getByText('48 days later than before')).toBeOnTheScreen();
});

test('accepting a store keeps the window', async () => {
  const services = await openDetail();
  await takePhoto();
  await pressButtons('Use these details');
  expect(await readItems(services)).toMatchObject([{ storeId: 'sampleshop', windowDays: 60 }]);
});

test('offers the store window separately', async () => {
  const services = await openDetail();
  await takePhoto();
  await pressControl('Change window to 30 days', 'switch');
  await pressButtons('Use these details');
  expect(await readItems(services)).toMatchObject([{ windowDays: 30, deadline: '2027-02-07' }]);
});

test('saves a corrected suggestion', async () => {
  const services = await openDetail();
  await takePhoto();
  await pressButtons('Jan 8, 2027', 'January 5, 2027', 'Use these details');
  expect(await readItems(services)).toMatchObject([{ purchaseDate: '2027-01-05' }]);
});

test('keeping only the photo changes no other field', async () => {
  const services = await openDetail();
  await takePhoto();
  await pressButtons('Just keep the photo');
  expect(await readItems(services)).toMatchObject([
    {
      storeName: 'Market',
      deadline: '2027-01-20',
      receiptPhotoPath: expect.stringMatching(/^receipts\//),
    },
  ]);
});

test('never stores the recognized text', async () => {
  const { storage } = await openDetail();
  await takePhoto();
  await pressButtons('Use these details');
  expect([...storage.values.values()].join()).not.toContain('CARD');
});

test('keeps the photo when recognition fails', async () => {
  const services = await openDetail();
  jest.spyOn(services.ocr, 'recognizeText').mockRejectedValue(new Error('recognition failed'));
  await takePhoto();
  expect(screen.getByText(/The photo is saved/)).toBeOnTheScreen();
  expect((await readItems(services))[0]!.receiptPhotoPath).not.toBeNull();
});

test('falls back to the library when the camera is denied', async () => {
  const { photoPicker } = await openDetail();
  photoPicker.statuses.camera = 'denied';
  await takePhoto();
  expect(screen.getByText('Found on this receipt')).toBeOnTheScreen();
});

test('links to the system settings when both sources are denied', async () => {
  const { photoPicker, links } = await openDetail();
  photoPicker.statuses = { camera: 'denied', library: 'denied' };
  const openAppSettings = jest.spyOn(links, 'openAppSettings');
  await takePhoto();
  await pressButtons('Settings');
  expect(openAppSettings).toHaveBeenCalled();
});

test('removing the photo deletes its file', async () => {
  const { files } = await openDetail();
  await takePhoto();
  await pressButtons('Just keep the photo', 'Receipt', 'Remove', 'Remove receipt');
  expect(files.contents.size).toBe(0);
});

test('reports a missing file', async () => {
  const services = await openDetail();
  await takePhoto();
  services.files.contents.clear();
  await restartApp(services);
  await runCardAction('Kettle', 'activate');
  expect(screen.getByText('Receipt photo is missing')).toBeOnTheScreen();
});
