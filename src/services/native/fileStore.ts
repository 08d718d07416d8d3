import RNFS from 'react-native-fs';

import type { FileStore } from '@/services/files';

import {
  createDirectoryWithoutBackup,
  deleteIfExists,
  getFileUri,
  prepareDestination,
  resolvePath,
} from './fileSystem';

export function createFileStore(): FileStore {
  return {
    getUri: getFileUri,
    createDirectory: async (directory) => createDirectoryWithoutBackup(resolvePath(directory)),
    async listFileNames(directory) {
      const path = resolvePath(directory);
      return (await RNFS.exists(path)) ? RNFS.readdir(path) : [];
    },
    hasFile: async (file) => RNFS.exists(resolvePath(file)),
    writeText: async (file, text) => RNFS.writeFile(await prepareDestination(file), text, 'utf8'),
    copyFile: async (source, destination) =>
      RNFS.copyFile(resolvePath(source), await prepareDestination(destination)),
    deletePath: async (location) => deleteIfExists(resolvePath(location)),
  };
}
