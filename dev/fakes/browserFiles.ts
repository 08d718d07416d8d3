import type {
  DocumentPicker,
  FileLocation,
  ShareSheet,
  TextFilePickResult,
} from '@/services/files';

import { readExportedFile } from '../../test/fakes/fakeFileDialogs';
import type { FakeFileStore } from '../../test/fakes/fakeFileStore';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function pickTextFile(maxBytes: number): Promise<TextFilePickResult> {
  const file = await chooseFile();
  if (!file) return { status: 'cancelled' };
  if (file.size > maxBytes) return { status: 'tooLarge' };
  const bytes = await file.arrayBuffer();
  try {
    return { status: 'picked', text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { status: 'notUtf8' };
  }
}

/** Downloads in place of the share sheet and the save dialog, and picks a real file. */
export function createBrowserFileDialogs(files: FakeFileStore): ShareSheet & DocumentPicker {
  async function downloadFile(file: FileLocation, mimeType: string): Promise<void> {
    const { fileName, text } = readExportedFile(files, file, mimeType);
    // The fake PDF renderer writes the page's HTML, which the browser can print.
    const download = fileName.endsWith('.pdf') ? `${fileName}.html` : fileName;
    const href = URL.createObjectURL(new Blob([text]));
    Object.assign(document.createElement('a'), { href, download }).click();
  }
  return {
    pickTextFile,
    shareFile: downloadFile,
    saveFile: (file, mimeType) => downloadFile(file, mimeType).then(() => 'saved'),
  };
}
