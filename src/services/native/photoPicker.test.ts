import { Platform } from 'react-native';
import { type Asset, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

import type { PhotoSource } from '@/services/files';

import { mockFiles, resetMockFileSystem } from './__mocks__/react-native-fs';
import { createPhotoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const DESTINATION_PATH = '/app/Documents/receipts/a.jpg';
const TEMPORARY_PATH = '/app/Caches/rn_image_picker_lib_temp_1.jpg';
const launchers = { camera: launchCamera, library: launchImageLibrary };

const pickPhoto = (source: PhotoSource) =>
  createPhotoPicker().pickPhoto(source, { root: 'documents', path: 'receipts/a.jpg' });

function mockAsset(overrides: Asset = {}): void {
  const asset = { uri: `file://${TEMPORARY_PATH}`, width: 1800, height: 2400, ...overrides };
  jest.mocked(launchCamera).mockResolvedValue({ assets: [asset] });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  resetMockFileSystem();
  mockFiles.set(TEMPORARY_PATH, 'jpeg');
  mockAsset();
});

describe.each(['camera', 'library'] as const)('source %s', (source) => {
  test('passes the options that force re-encoding', async () => {
    await pickPhoto(source);
    expect(launchers[source]).toHaveBeenCalledWith({
      mediaType: 'photo',
      quality: 0.8,
      maxWidth: 2400,
      maxHeight: 2400,
      assetRepresentationMode: 'compatible',
    });
  });

  test('moves the photo to the destination', async () => {
    expect(await pickPhoto(source)).toBe('picked');
    expect([...mockFiles]).toEqual([[DESTINATION_PATH, 'jpeg']]);
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
] as const)('maps response %j to %s', async (response, expected) => {
  jest.mocked(launchCamera).mockResolvedValue(response);
  expect(await pickPhoto('camera')).toBe(expected);
});

test('rejects on errorCode others', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'others', errorMessage: 'No activity' });
  await expect(pickPhoto('camera')).rejects.toThrow('image picker failed: No activity');
});

test.each([
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)('maps iOS camera permission %s to %s without launching', async (result, expected) => {
  jest.mocked(request).mockResolvedValueOnce(result);
  expect(await pickPhoto('camera')).toBe(expected);
  expect(request).toHaveBeenCalledWith(PERMISSIONS.IOS.CAMERA);
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'library'],
  ['android', 'camera'],
] as const)('requests no permission on %s for source %s', async (platform, source) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await pickPhoto(source);
  expect(request).not.toHaveBeenCalled();
});

test('deletes the unreported copy of the original on Android, and no other cache file', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockFiles.set('/app/Caches/rn_image_picker_lib_temp_2.jpg', 'original');
  mockFiles.set('/app/Caches/other.txt', 'other');
  await pickPhoto('library');
  expect([...mockFiles.keys()]).toEqual(['/app/Caches/other.txt', DESTINATION_PATH]);
});

test.each([
  ['the capture file itself', { originalPath: `file://${TEMPORARY_PATH}` }],
  ['an image that was not resized', { width: 3000, height: 4000 }],
  ['an undecodable image', { width: -1, height: -1 }],
  ['a GIF', { type: 'image/gif' }],
])('rejects and deletes %s', async (_case, overrides) => {
  mockAsset(overrides);
  await expect(pickPhoto('library')).rejects.toThrow('did not re-encode');
  expect(mockFiles.size).toBe(0);
});

test('waits for the iOS library picker to close', async () => {
  jest.useFakeTimers();
  const onResolved = jest.fn();
  void pickPhoto('library').then(onResolved);
  await jest.advanceTimersByTimeAsync(599);
  expect(onResolved).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResolved).toHaveBeenCalledWith('picked');
  jest.useRealTimers();
});
