import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import type { FileLocation } from '@/services/files';

import { mockFiles, resetMockFileSystem } from './__mocks__/react-native-fs';
import { createPdfRenderer } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const mockGeneratePdf = jest.mocked(generatePDF);
const destination: FileLocation = { root: 'cache', path: 'temporary/returns.pdf' };

const createRenderer = (locale = 'en-US') =>
  createPdfRenderer({ getLocale: () => locale, getCurrency: () => 'USD' });

beforeEach(() => {
  jest.useFakeTimers();
  resetMockFileSystem();
  mockGeneratePdf.mockReset().mockImplementation(async () => {
    mockFiles.set('/app/tmp/output.pdf', 'pdf');
    return { filePath: '/app/tmp/output.pdf' };
  });
});

test.each([
  ['en-US', 612, 792],
  ['fr-CA', 612, 792],
  ['ca-ES', 595, 842],
  ['en-GB', 595, 842],
])('renders %s on a white %i by %i page', async (locale, width, height) => {
  await createRenderer(locale).renderPdf('<p>a</p>', destination);
  expect(mockGeneratePdf.mock.calls).toEqual([
    [{ html: '<p>a</p>', width, height, padding: 36, bgColor: '#FFFFFF' }],
  ]);
});

test('moves the output to the destination', async () => {
  await createRenderer().renderPdf('<p>a</p>', destination);
  expect([...mockFiles]).toEqual([['/app/Caches/temporary/returns.pdf', 'pdf']]);
});

test('deletes the output when the move fails', async () => {
  jest.spyOn(RNFS, 'moveFile').mockRejectedValueOnce(new Error('disk is full'));
  await expect(createRenderer().renderPdf('<p>a</p>', destination)).rejects.toThrow('disk is full');
  expect(mockFiles.size).toBe(0);
});

test('starts the next conversion only after a stalled one times out', async () => {
  mockGeneratePdf.mockReturnValueOnce(new Promise(() => undefined));
  const renderer = createRenderer();
  const results = Promise.allSettled([
    renderer.renderPdf('first', destination),
    renderer.renderPdf('second', destination),
  ]);
  await jest.advanceTimersByTimeAsync(34_999);
  expect(mockGeneratePdf).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
