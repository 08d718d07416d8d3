import notifee from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import RNFS from 'react-native-fs';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-ml-kit/text-recognition', () => ({}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => undefined) }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));

const EMPTY_MESSAGE = 'No returns yet — paste a product link';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const axiosAdapter = jest.fn();
const fetch = jest.fn();
const XMLHttpRequest = jest.fn();

/** Renders the registered component and waits for the work that follows the first load. */
async function launchApp(): Promise<void> {
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const Root = getRootComponent();
  render(<Root />);
  await screen.findByText(EMPTY_MESSAGE);
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

beforeAll(() => {
  axios.defaults.adapter = axiosAdapter;
  Object.assign(globalThis, { fetch, XMLHttpRequest });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  require('../index');
});

test('registers the component that the native projects start', () => {
  expect(registerComponent.mock.calls).toEqual([['Keepby', expect.any(Function)]]);
});

test('configures NetInfo once', () => {
  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
});

test('registers the background notification handler', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test('renders the empty list with no HTTP request', async () => {
  await launchApp();
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(axiosAdapter).not.toHaveBeenCalled();
  expect(fetch).not.toHaveBeenCalled();
  expect(XMLHttpRequest).not.toHaveBeenCalled();
});

test('hides the launch screen', async () => {
  await launchApp();
  expect(BootSplash.hide).toHaveBeenCalled();
});

test('records no error during launch', async () => {
  const writeFile = jest.spyOn(RNFS, 'writeFile');
  await launchApp();
  expect(writeFile.mock.calls.filter(([path]) => path.endsWith('.log'))).toEqual([]);
});
