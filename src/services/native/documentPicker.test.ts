import {
  type DocumentPickerResponse,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { NativeModules, Platform } from 'react-native';

import { createDocumentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

// Only the native module is replaced, so that the library's own UTF-8 decoder runs.
jest.mock('react-native-fs', () => {
  require('react-native').NativeModules.RNFSManager = {
    RNFSCachesDirectoryPath: '/app/Caches',
    exists: async () => true,
    stat: jest.fn(),
    readFile: jest.fn(),
    unlink: jest.fn(async () => undefined),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-fs');
});

const MAX_BYTES = 100;
const SOURCE_URI = 'file:///app/Inbox/My%20backup.json';
const CANCELLATION = { code: 'OPERATION_CANCELED' };
const picker = createDocumentPicker();

function mockPickedFile(bytes: Buffer, reportedSize: number | null = bytes.length): void {
  const pickedFile = { uri: SOURCE_URI, size: reportedSize } as DocumentPickerResponse;
  jest.mocked(pick).mockResolvedValue([pickedFile]);
  NativeModules.RNFSManager.stat.mockResolvedValue({ size: bytes.length });
  NativeModules.RNFSManager.readFile.mockResolvedValue(bytes.toString('base64'));
}

function mockCopyError(): void {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri: SOURCE_URI, copyError: 'No data' }]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  const localUri = 'file:///app/Caches/copy%201/picked.txt';
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', sourceUri: SOURCE_URI, localUri }]);
});

describe('pickTextFile', () => {
  test('decodes UTF-8', async () => {
    mockPickedFile(Buffer.from('Café 🫖'));
    expect(await picker.pickTextFile(MAX_BYTES)).toEqual({ status: 'picked', text: 'Café 🫖' });
  });

  test('offers every file type', async () => {
    mockPickedFile(Buffer.from('{}'));
    await picker.pickTextFile(MAX_BYTES);
    expect(pick).toHaveBeenCalledWith({ mode: 'import', type: ['*/*'] });
  });

  test.each([
    ['UTF-16', Buffer.from('\uFEFF{}', 'utf16le')],
    ['a JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
    ['Latin-1', Buffer.from('Café', 'latin1')],
  ])('returns notUtf8 for %s', async (_encoding, bytes) => {
    mockPickedFile(bytes);
    expect(await picker.pickTextFile(MAX_BYTES)).toEqual({ status: 'notUtf8' });
  });

  test('rejects on a native read error', async () => {
    mockPickedFile(Buffer.from('{}'));
    NativeModules.RNFSManager.readFile.mockRejectedValue({ code: 'ENOENT' });
    await expect(picker.pickTextFile(MAX_BYTES)).rejects.toEqual({ code: 'ENOENT' });
  });

  test('returns tooLarge without copying when the reported size exceeds maxBytes', async () => {
    mockPickedFile(Buffer.alloc(MAX_BYTES + 1));
    expect(await picker.pickTextFile(MAX_BYTES)).toEqual({ status: 'tooLarge' });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('measures the copy when no size is reported', async () => {
    mockPickedFile(Buffer.alloc(MAX_BYTES + 1), null);
    expect(await picker.pickTextFile(MAX_BYTES)).toEqual({ status: 'tooLarge' });
  });

  test('deletes only the directory of the copy on Android', async () => {
    mockPickedFile(Buffer.from('{}'));
    await picker.pickTextFile(MAX_BYTES);
    expect(NativeModules.RNFSManager.unlink.mock.calls).toEqual([['/app/Caches/copy 1']]);
  });

  test('deletes the imported copy of a refused file on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    mockPickedFile(Buffer.alloc(MAX_BYTES + 1));
    await picker.pickTextFile(MAX_BYTES);
    expect(NativeModules.RNFSManager.unlink.mock.calls).toEqual([['/app/Inbox/My backup.json']]);
  });

  test('rejects when the copy fails', async () => {
    mockPickedFile(Buffer.from('{}'));
    mockCopyError();
    await expect(picker.pickTextFile(MAX_BYTES)).rejects.toThrow('keepLocalCopy failed: No data');
  });

  test('returns empty text for an empty file, which Android fails to copy', async () => {
    mockPickedFile(Buffer.alloc(0));
    mockCopyError();
    expect(await picker.pickTextFile(MAX_BYTES)).toEqual({ status: 'picked', text: '' });
  });

  test('returns cancelled when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue(CANCELLATION);
    expect(await picker.pickTextFile(MAX_BYTES)).toEqual({ status: 'cancelled' });
  });

  test('rejects on any other picker error', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(picker.pickTextFile(MAX_BYTES)).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('saveFile', () => {
  const savedFile = { uri: 'content://saved', name: 'backup.json', error: null };
  const saveFile = () =>
    picker.saveFile({ root: 'cache', path: 'temporary/backup.json' }, 'application/json');

  test('saves a copy under the file name', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([savedFile]);
    expect(await saveFile()).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///app/Caches/temporary/backup.json'],
      fileName: 'backup.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('returns cancelled when the user cancels', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);
    expect(await saveFile()).toBe('cancelled');
  });

  test('rejects when the result has an error', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ ...savedFile, error: 'No output stream' }]);
    await expect(saveFile()).rejects.toThrow('saveDocuments failed: No output stream');
  });
});
