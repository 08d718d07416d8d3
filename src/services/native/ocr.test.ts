import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';

import { mockFiles, resetMockFileSystem } from './__mocks__/react-native-fs';
import { createOcr } from './ocr';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const PHOTO_PATH = '/app/Documents/receipts/a.jpg';
const recognize = jest.mocked(TextRecognition.recognize);
const recognizeText = () =>
  createOcr().recognizeText({ root: 'documents', path: 'receipts/a.jpg' });

function createLine(text: string, top: number, left: number): TextLine {
  const frame = { top, left, width: 10, height: 10 };
  return { text, frame, elements: [], recognizedLanguages: [] };
}

function mockBlocks(...blocks: TextLine[][]): void {
  recognize.mockResolvedValue({
    text: '',
    blocks: blocks.map((lines) => ({ text: '', lines, recognizedLanguages: [] })),
  });
}

beforeEach(() => {
  recognize.mockReset();
  resetMockFileSystem();
  mockFiles.set(PHOTO_PATH, 'jpeg');
});

test('passes a file URL', async () => {
  mockBlocks();
  await recognizeText();
  expect(recognize).toHaveBeenCalledWith(`file://${PHOTO_PATH}`);
});

test('orders lines across blocks by top, then left', async () => {
  mockBlocks([createLine('9.99', 50, 80)], [createLine('Shop', 0, 30), createLine('Total', 50, 0)]);
  expect(await recognizeText()).toBe('Shop\nTotal\n9.99');
});

test('orders a line without a frame last', async () => {
  mockBlocks([{ ...createLine('Unknown', 0, 0), frame: undefined }, createLine('Shop', 90, 0)]);
  expect(await recognizeText()).toBe('Shop\nUnknown');
});

test('rejects an absent photo before recognition', async () => {
  mockFiles.clear();
  await expect(recognizeText()).rejects.toMatchObject({ code: 'ENOENT' });
  expect(recognize).not.toHaveBeenCalled();
});

test('rejects an empty photo before recognition', async () => {
  mockFiles.set(PHOTO_PATH, '');
  await expect(recognizeText()).rejects.toThrow('photo is empty');
  expect(recognize).not.toHaveBeenCalled();
});
