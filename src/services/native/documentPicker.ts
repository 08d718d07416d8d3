import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import type { DocumentPicker, TextFilePickResult } from '@/services/files';

import { decodeFileUri, deleteIfExists, getFileUri, getParentPath } from './fileSystem';

/** Resolves null when the user cancels `dialog`. */
async function awaitDialog<Result>(dialog: Promise<[Result, ...Result[]]>): Promise<Result | null> {
  try {
    return (await dialog)[0];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function readLocalFile(path: string, maxBytes: number): Promise<TextFilePickResult> {
  if ((await RNFS.stat(path)).size > maxBytes) return { status: 'tooLarge' };
  try {
    return { status: 'picked', text: await RNFS.readFile(path, 'utf8') };
  } catch (error) {
    // A native read error has a `code`; an error of the JavaScript UTF-8 decoder has none.
    if (isErrorWithCode(error)) throw error;
    return { status: 'notUtf8' };
  }
}

async function readDocument(
  { uri, size }: DocumentPickerResponse,
  maxBytes: number,
): Promise<TextFilePickResult> {
  // Avoids copying a large file. A provider may omit `size`, so the copy is measured too.
  if (size !== null && size > maxBytes) return { status: 'tooLarge' };

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked.txt' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android reports the copy of an empty file as an error.
    if (size === 0) return { status: 'picked', text: '' };
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }

  const path = decodeFileUri(copy.localUri);
  try {
    return await readLocalFile(path, maxBytes);
  } finally {
    // `keepLocalCopy` creates a directory for each call.
    await deleteIfExists(getParentPath(path));
  }
}

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickTextFile(maxBytes) {
      // Android providers label JSON files inconsistently, so the type is not filtered.
      const pickedFile = await awaitDialog(pick({ mode: 'import', type: [types.allFiles] }));
      if (!pickedFile) return { status: 'cancelled' };
      try {
        return await readDocument(pickedFile, maxBytes);
      } finally {
        // In import mode, iOS returns a temporary copy and Android the user's own document.
        if (Platform.OS === 'ios') await deleteIfExists(decodeFileUri(pickedFile.uri));
      }
    },

    async saveFile(file, mimeType) {
      const savedFile = await awaitDialog(
        saveDocuments({
          sourceUris: [getFileUri(file)],
          fileName: file.path.split('/').at(-1),
          mimeType,
          // iOS otherwise moves the source file.
          copy: true,
        }),
      );
      if (!savedFile) return 'cancelled';
      // Android resolves with `error` set when it wrote nothing.
      if (savedFile.error) throw new Error(`saveDocuments failed: ${savedFile.error}`);
      return 'saved';
    },
  };
}
