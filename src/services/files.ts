/** A file or directory of the app. `path` is relative, because the iOS container moves on update. */
export interface FileLocation {
  root: 'documents' | 'cache';
  path: string;
}

/** Every service that writes to a `FileLocation` creates the parent directory when it is absent. */
export interface FileStore {
  /** Returns a URI that `<Image>` can display. */
  getUri(file: FileLocation): string;
  /** Creates `directory` if needed and excludes it from cloud backup. */
  createDirectory(directory: FileLocation): Promise<void>;
  /** Resolves an empty array when `directory` is absent. */
  listFileNames(directory: FileLocation): Promise<string[]>;
  hasFile(file: FileLocation): Promise<boolean>;
  writeText(file: FileLocation, text: string): Promise<void>;
  /** `destination` must not exist. */
  copyFile(source: FileLocation, destination: FileLocation): Promise<void>;
  /** Deletes recursively. Resolves when `location` is absent. */
  deletePath(location: FileLocation): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';
export type PhotoPickStatus = 'picked' | 'cancelled' | 'denied' | 'unavailable';

export interface PhotoPicker {
  /** Writes a JPEG without location data to `destination` when the status is `picked`. */
  pickPhoto(source: PhotoSource, destination: FileLocation): Promise<PhotoPickStatus>;
}

export interface Ocr {
  /** Resolves the recognized lines, top to bottom, joined by `\n`. */
  recognizeText(photo: FileLocation): Promise<string>;
}

export type TextFilePickResult =
  | { status: 'picked'; text: string }
  | { status: 'cancelled' }
  | { status: 'tooLarge' }
  | { status: 'notUtf8' };

export interface DocumentPicker {
  pickTextFile(maxBytes: number): Promise<TextFilePickResult>;
  /** Opens the system save dialog for `file`, under its own file name. */
  saveFile(file: FileLocation, mimeType: string): Promise<'saved' | 'cancelled'>;
}

export interface PdfRenderer {
  renderPdf(html: string, destination: FileLocation): Promise<void>;
}

export interface ShareSheet {
  /** `file` must be under the cache root. Also resolves when the user cancels. */
  shareFile(file: FileLocation, mimeType: string): Promise<void>;
}
