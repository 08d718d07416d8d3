import { Linking } from 'react-native';

import { createFakeCrashReporter } from '../../../test/fakes/fakeDevice';
import { createLinks } from './links';

const DEEP_LINK = 'keepby://add?text=kettle';
const mockLinking = jest.mocked(Linking);
const listener = jest.fn();
let crashReporter = createFakeCrashReporter();
let links = createLinks(crashReporter);

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const emitUrl = (url: string) => mockLinking.addEventListener.mock.lastCall![1]({ url });

beforeEach(() => {
  jest.clearAllMocks();
  mockLinking.getInitialURL.mockResolvedValue(DEEP_LINK);
  crashReporter = createFakeCrashReporter();
  links = createLinks(crashReporter);
});

test('delivers the launch URL once across subscriptions', async () => {
  const unsubscribe = links.addUrlListener(listener);
  await flushPromises();
  unsubscribe();
  links.addUrlListener(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[DEEP_LINK]]);
});

test('keeps the launch URL for the next listener after an immediate unsubscribe', async () => {
  links.addUrlListener(jest.fn())();
  links.addUrlListener(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[DEEP_LINK]]);
});

test('delivers a URL once when it is both an event and the initial URL', async () => {
  links.addUrlListener(listener);
  emitUrl(DEEP_LINK);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[DEEP_LINK]]);
});

test('delivers every url event, also a repeated one', async () => {
  mockLinking.getInitialURL.mockResolvedValue(null);
  links.addUrlListener(listener);
  await flushPromises();
  emitUrl(DEEP_LINK);
  emitUrl(DEEP_LINK);
  expect(listener.mock.calls).toEqual([[DEEP_LINK], [DEEP_LINK]]);
});

test('records a failure to read the launch URL', async () => {
  const error = new Error('native failure');
  mockLinking.getInitialURL.mockRejectedValue(error);
  links.addUrlListener(listener);
  await flushPromises();
  expect(crashReporter.events).toEqual([{ error, operation: 'getInitialUrl' }]);
});

test('openUrl rejects when the system cannot open the URL', async () => {
  mockLinking.openURL.mockRejectedValueOnce(new Error('no handler'));
  await expect(links.openUrl('https://shop.example/')).rejects.toThrow('no handler');
});

test('openAppSettings opens the system settings', async () => {
  await links.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
