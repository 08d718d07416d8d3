import type { FileLocation } from '@/services/files';

import { mockDirectories, mockFiles, resetMockFileSystem } from './__mocks__/react-native-fs';
import { createFileStore } from './fileStore';

const files = createFileStore();
const directory: FileLocation = { root: 'documents', path: 'receipts' };
const file: FileLocation = { root: 'documents', path: 'receipts/a.jpg' };

beforeEach(resetMockFileSystem);

test('getUri returns a percent-encoded file URI under the root', () => {
  expect(files.getUri({ root: 'cache', path: 'a b.csv' })).toBe('file:///app/Caches/a%20b.csv');
});

test('createDirectory excludes the directory from backup', async () => {
  await files.createDirectory(directory);
  expect(mockDirectories.get('/app/Documents/receipts')).toBe(true);
});

test('writeText creates the parent directory, excluded from backup', async () => {
  await files.writeText(file, 'text');
  expect(mockFiles.get('/app/Documents/receipts/a.jpg')).toBe('text');
  expect(mockDirectories.get('/app/Documents/receipts')).toBe(true);
});

test('copyFile copies into an absent directory of another root', async () => {
  await files.writeText(file, 'text');
  await files.copyFile(file, { root: 'cache', path: 'temporary/1/b.jpg' });
  expect(mockFiles.get('/app/Caches/temporary/1/b.jpg')).toBe('text');
});

test('listFileNames returns names without the directory', async () => {
  await files.writeText(file, 'text');
  expect(await files.listFileNames(directory)).toEqual(['a.jpg']);
});

test('listFileNames returns an empty array for an absent directory', async () => {
  expect(await files.listFileNames(directory)).toEqual([]);
});

test('deletePath deletes a directory with its files', async () => {
  await files.writeText(file, 'text');
  await files.deletePath(directory);
  expect(await files.hasFile(file)).toBe(false);
});

test('deletePath resolves for an absent path', async () => {
  await expect(files.deletePath(file)).resolves.toBeUndefined();
});

test.each(['', '.', '..', '../a', 'a/../..', '/a', 'a/', 'a//b', '%2e%2e/a', 'a?b', 'a#b'])(
  'every method rejects path %j',
  async (path) => {
    const location: FileLocation = { root: 'documents', path };
    const expectedMessage = 'path must name an entry inside the documents directory';
    expect(() => files.getUri(location)).toThrow(expectedMessage);
    await expect(files.deletePath(location)).rejects.toThrow(expectedMessage);
    await expect(files.createDirectory(location)).rejects.toThrow(expectedMessage);
    await expect(files.listFileNames(location)).rejects.toThrow(expectedMessage);
    await expect(files.hasFile(location)).rejects.toThrow(expectedMessage);
    await expect(files.writeText(location, '')).rejects.toThrow(expectedMessage);
    await expect(files.copyFile(location, file)).rejects.toThrow(expectedMessage);
    await expect(files.copyFile(file, location)).rejects.toThrow(expectedMessage);
  },
);
