import type { FileLocation, FileStore } from '@/services/files';

export interface FakeFileStore extends FileStore {
  /** File contents by `getFileKey`. An image is stored as the URI that displays it. */
  contents: Map<string, string>;
  readText(file: FileLocation): string;
}

export function getFileKey({ root, path }: FileLocation): string {
  return `${root}/${path}`;
}

export function createFakeFileStore(contents = new Map<string, string>()): FakeFileStore {
  function readText(file: FileLocation): string {
    const text = contents.get(getFileKey(file));
    if (text === undefined) throw new Error(`file does not exist: ${getFileKey(file)}`);
    return text;
  }
  function listDescendantKeys(directory: FileLocation): string[] {
    return [...contents.keys()].filter((key) => key.startsWith(`${getFileKey(directory)}/`));
  }
  return {
    contents,
    readText,
    getUri: (file) => contents.get(getFileKey(file)) ?? `file:///${getFileKey(file)}`,
    createDirectory: async () => undefined,
    listFileNames: async (directory) =>
      listDescendantKeys(directory).map((key) => key.slice(getFileKey(directory).length + 1)),
    hasFile: async (file) => contents.has(getFileKey(file)),
    async writeText(file, text) {
      contents.set(getFileKey(file), text);
    },
    async copyFile(source, destination) {
      if (contents.has(getFileKey(destination))) {
        throw new Error(`destination already exists: ${getFileKey(destination)}`);
      }
      contents.set(getFileKey(destination), readText(source));
    },
    async deletePath(location) {
      for (const key of [getFileKey(location), ...listDescendantKeys(location)])
        contents.delete(key);
    },
  };
}
