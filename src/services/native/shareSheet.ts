import Share from 'react-native-share';

import type { ShareSheet } from '@/services/files';

import { getFileUri } from './fileSystem';

export function createShareSheet(): ShareSheet {
  return {
    async shareFile(file, mimeType) {
      // For any other root, the library's Android FileProvider shares a null URI without an error.
      if (file.root !== 'cache') throw new Error(`file.root must be cache, received ${file.root}`);
      await Share.open({ url: getFileUri(file), type: mimeType, failOnCancel: false });
    },
  };
}
