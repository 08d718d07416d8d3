import type {
  DocumentPicker,
  FileLocation,
  Ocr,
  PhotoPicker,
  PhotoPickStatus,
  PhotoSource,
  ShareSheet,
  TextFilePickResult,
} from '@/services/files';

import type { FakeFileStore } from './fakeFileStore';

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export function readExportedFile(
  files: FakeFileStore,
  file: FileLocation,
  mimeType: string,
): ExportedFile {
  const fileName = file.path.slice(file.path.lastIndexOf('/') + 1);
  return { fileName, mimeType, text: files.readText(file) };
}

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: ExportedFile[];
}

export function createFakeShareSheet(files: FakeFileStore): FakeShareSheet {
  const sharedFiles: ExportedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file, mimeType) {
      sharedFiles.push(readExportedFile(files, file, mimeType));
    },
  };
}

export interface FakeDocumentPicker extends DocumentPicker {
  pickResult: TextFilePickResult;
  savedFiles: ExportedFile[];
}

export function createFakeDocumentPicker(files: FakeFileStore): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    pickResult: { status: 'cancelled' },
    savedFiles: [],
    pickTextFile: async () => picker.pickResult,
    async saveFile(file, mimeType) {
      picker.savedFiles.push(readExportedFile(files, file, mimeType));
      return 'saved';
    },
  };
  return picker;
}

export interface FakePhotoPicker extends PhotoPicker {
  statuses: Record<PhotoSource, PhotoPickStatus>;
  photoUri: string;
}

export function createFakePhotoPicker(files: FakeFileStore): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    statuses: { camera: 'picked', library: 'picked' },
    photoUri: 'data:image/jpeg;base64,cmVjZWlwdA==',
    async pickPhoto(source, destination) {
      const status = picker.statuses[source];
      if (status === 'picked') await files.writeText(destination, picker.photoUri);
      return status;
    },
  };
  return picker;
}

export interface FakeOcr extends Ocr {
  text: string;
}

export function createFakeOcr(): FakeOcr {
  const ocr: FakeOcr = { text: '', recognizeText: async () => ocr.text };
  return ocr;
}
