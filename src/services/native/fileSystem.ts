import RNFS from 'react-native-fs';

import type { FileLocation } from '@/services/files';

// Android parses a path as a URI, so `%2e%2e` would become `..`, and `?` or `#` would truncate it.
const URI_SYNTAX_PATTERN = /[%?#]/;

/** Returns the absolute path. Throws unless `location.path` names an entry inside its root. */
export function resolvePath({ root, path }: FileLocation): string {
  const hasInvalidSegment = path.split('/').some((segment) => ['', '.', '..'].includes(segment));
  if (hasInvalidSegment || URI_SYNTAX_PATTERN.test(path)) {
    throw new Error(`path must name an entry inside the ${root} directory, received "${path}"`);
  }
  const rootPath = root === 'documents' ? RNFS.DocumentDirectoryPath : RNFS.CachesDirectoryPath;
  return `${rootPath}/${path}`;
}

export function getFileUri(file: FileLocation): string {
  return `file://${encodeURI(resolvePath(file))}`;
}

/** react-native-fs strips the `file://` scheme but does not percent-decode the rest. */
export function decodeFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function getParentPath(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

/** Also sets the exclusion on an existing directory. Android ignores the option. */
export function createDirectoryWithoutBackup(absolutePath: string): Promise<void> {
  return RNFS.mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true });
}

/** Creates the parent directory of `file` and resolves the absolute path of `file`. */
export async function prepareDestination(file: FileLocation): Promise<string> {
  const absolutePath = resolvePath(file);
  await createDirectoryWithoutBackup(getParentPath(absolutePath));
  return absolutePath;
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await RNFS.exists(absolutePath)) await RNFS.unlink(absolutePath);
}

/** Moves a library's temporary file to `destination`, and deletes it when the move fails. */
export async function moveTemporaryFile(
  sourcePath: string,
  destination: FileLocation,
): Promise<void> {
  try {
    await RNFS.moveFile(sourcePath, await prepareDestination(destination));
  } finally {
    await deleteIfExists(sourcePath);
  }
}
