/** An in-memory react-native-fs with the stricter platform's errors. Jest applies it to all tests. */

/** File contents by absolute path. */
export const mockFiles = new Map<string, string>();
/** Whether each directory is excluded from backup, by absolute path. */
export const mockDirectories = new Map<string, boolean>();

const DocumentDirectoryPath = '/app/Documents';
const CachesDirectoryPath = '/app/Caches';

export function resetMockFileSystem(): void {
  mockFiles.clear();
  mockDirectories.clear();
}

function listPathsUnder(path: string): string[] {
  return [...mockFiles.keys(), ...mockDirectories.keys()].filter((entry) =>
    `${entry}/`.startsWith(`${path}/`),
  );
}

function createNotFoundError(path: string): Error {
  return Object.assign(new Error(`no such file or directory: ${path}`), { code: 'ENOENT' });
}

async function readFile(path: string): Promise<string> {
  const contents = mockFiles.get(path);
  if (contents === undefined) throw createNotFoundError(path);
  return contents;
}

async function writeFile(path: string, contents: string): Promise<void> {
  if (!mockDirectories.has(path.slice(0, path.lastIndexOf('/')))) throw createNotFoundError(path);
  mockFiles.set(path, contents);
}

async function copyFile(source: string, destination: string): Promise<void> {
  if (mockFiles.has(destination)) throw new Error(`destination exists: ${destination}`);
  await writeFile(destination, await readFile(source));
}

async function unlink(path: string): Promise<void> {
  const entries = listPathsUnder(path);
  if (entries.length === 0) throw createNotFoundError(path);
  for (const entry of entries) {
    mockFiles.delete(entry);
    mockDirectories.delete(entry);
  }
}

async function readDir(directory: string): Promise<{ name: string; path: string }[]> {
  const entries = listPathsUnder(directory);
  if (entries.length === 0 && directory !== CachesDirectoryPath) {
    throw createNotFoundError(directory);
  }
  return entries
    .map((path) => ({ path, name: path.slice(directory.length + 1) }))
    .filter(({ name }) => name !== '' && !name.includes('/'));
}

export default {
  DocumentDirectoryPath,
  CachesDirectoryPath,
  readFile,
  writeFile,
  copyFile,
  unlink,
  readDir,
  readdir: async (path: string) => (await readDir(path)).map(({ name }) => name),
  exists: async (path: string) => listPathsUnder(path).length > 0,
  stat: async (path: string) => ({ size: (await readFile(path)).length }),
  async mkdir(path: string, options?: { NSURLIsExcludedFromBackupKey?: boolean }): Promise<void> {
    mockDirectories.set(path, options?.NSURLIsExcludedFromBackupKey ?? false);
  },
  async moveFile(source: string, destination: string): Promise<void> {
    await copyFile(source, destination);
    mockFiles.delete(source);
  },
};
