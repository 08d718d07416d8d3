import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import {
  type Asset,
  type ImageLibraryOptions,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { FileLocation, PhotoPicker, PhotoPickStatus } from '@/services/files';

import { decodeFileUri, deleteIfExists, moveTemporaryFile } from './fileSystem';

const MAX_DIMENSION = 2400;
const IOS_PICKER_DISMISSAL_MS = 600;

/** A `quality` below 1 makes both platforms re-encode, which drops all EXIF but the orientation. */
const PICKER_OPTIONS = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: MAX_DIMENSION,
  maxHeight: MAX_DIMENSION,
  assetRepresentationMode: 'compatible',
} satisfies ImageLibraryOptions;

const ANDROID_TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** Android returns the original bytes when re-encoding fails, and iOS does for every GIF. */
function isReencoded({ uri, originalPath, type, width = 0, height = 0 }: Asset): boolean {
  const isResized = [width, height].every((size) => size > 0 && size <= MAX_DIMENSION);
  return isResized && uri !== originalPath && type !== 'image/gif';
}

/** Android makes a second, unmodified copy of a library photo and does not report its path. */
async function deleteAndroidTemporaryFiles(): Promise<void> {
  for (const { name, path } of await RNFS.readDir(RNFS.CachesDirectoryPath)) {
    if (name.startsWith(ANDROID_TEMPORARY_FILE_PREFIX)) await RNFS.unlink(path);
  }
}

async function saveAsset(asset: Asset | undefined, destination: FileLocation): Promise<void> {
  if (!asset?.uri) throw new Error('image picker returned no asset uri');
  const temporaryPath = decodeFileUri(asset.uri);
  try {
    if (!isReencoded(asset)) throw new Error('image picker did not re-encode the photo');
    await moveTemporaryFile(temporaryPath, destination);
  } finally {
    await (Platform.OS === 'android'
      ? deleteAndroidTemporaryFiles()
      : deleteIfExists(temporaryPath));
  }
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(source, destination): Promise<PhotoPickStatus> {
      // Without the permission iOS shows a black viewfinder and no error. Android needs none.
      if (source === 'camera' && Platform.OS === 'ios') {
        const permission = await request(PERMISSIONS.IOS.CAMERA);
        if (permission === RESULTS.UNAVAILABLE) return 'unavailable';
        if (permission !== RESULTS.GRANTED) return 'denied';
      }

      const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
      const { didCancel, errorCode, errorMessage, assets } = await launchPicker(PICKER_OPTIONS);
      if (source === 'library' && Platform.OS === 'ios') {
        // The library picker resolves while it is still closing. Closing the sheet below it during that
        // time leaves an invisible modal that blocks all touches.
        await new Promise((resolve) => setTimeout(resolve, IOS_PICKER_DISMISSAL_MS));
      }
      if (didCancel) return 'cancelled';
      if (errorCode === 'permission') return 'denied';
      if (errorCode === 'camera_unavailable') return 'unavailable';
      if (errorCode) throw new Error(`image picker failed: ${errorMessage ?? errorCode}`);

      await saveAsset(assets?.[0], destination);
      return 'picked';
    },
  };
}
