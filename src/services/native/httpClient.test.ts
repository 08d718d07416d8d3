import axios, { AxiosError, type AxiosProgressEvent, CanceledError } from 'axios';
import { Networking, Platform } from 'react-native';
import RNFS from 'react-native-fs';

import type { FileLocation } from '@/services/files';

import { mockFiles, resetMockFileSystem } from './__mocks__/react-native-fs';
import { createHttpClient } from './httpClient';

const PAGE_URL = 'https://shop.example/kettle';
const limits = { timeoutMs: 10_000, maxBytes: 100 };
const http = createHttpClient({ getLocale: () => 'de-AT', getCurrency: () => 'EUR' });
const mockGet = jest.spyOn(axios, 'get');
const mockClearCookies = jest.spyOn(Networking, 'clearCookies');

/** Like axios, leaves the request pending until its signal aborts. */
function mockPendingResponse(): void {
  mockGet.mockImplementation(
    (_url, config) =>
      new Promise((_resolve, reject) => {
        const rejectAsCancelled = () => reject(new CanceledError());
        if (config?.signal?.aborted) rejectAsCancelled();
        config?.signal?.addEventListener?.('abort', rejectAsCancelled);
      }),
  );
}

function mockResponse(response: object): void {
  mockGet.mockResolvedValue({ status: 200, data: '', headers: {}, request: {}, ...response });
}

const getRequestConfig = () => mockGet.mock.lastCall![1]!;

beforeEach(() => {
  jest.useFakeTimers();
  resetMockFileSystem();
  mockGet.mockReset();
  mockClearCookies.mockReset().mockReturnValue(undefined);
  mockResponse({});
});

describe('getPage', () => {
  test('returns the body, status and final URL of a refused request', async () => {
    mockResponse({ status: 403, data: 'No', request: { responseURL: 'https://other.example/' } });
    const page = await http.getPage(PAGE_URL, limits);
    expect(page).toEqual({ html: 'No', status: 403, finalUrl: 'https://other.example/' });
    expect(getRequestConfig().validateStatus!(403)).toBe(true);
  });

  test('requests HTML in the device language, without cookies or caching', async () => {
    await http.getPage(PAGE_URL, limits);
    expect(getRequestConfig()).toMatchObject({
      responseType: 'text',
      withCredentials: false,
      headers: {
        Accept: expect.stringMatching(/^text\/html,/),
        'Accept-Language': 'de-AT,de;q=0.9',
        'Cache-Control': 'no-store',
      },
    });
  });

  test.each([
    ['ios', /Macintosh.*Version\/.*Safari/],
    ['android', /Windows.*Chrome/],
  ] as const)('sends a desktop User-Agent on %s', async (platform, expectedPattern) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await http.getPage(PAGE_URL, limits);
    expect(getRequestConfig().headers!['User-Agent']).toMatch(expectedPattern);
  });

  test('upgrades http to https', async () => {
    const { finalUrl } = await http.getPage('HTTP://shop.example/kettle', limits);
    expect([mockGet.mock.lastCall![0], finalUrl]).toEqual([PAGE_URL, PAGE_URL]);
  });

  test('rejects another scheme without a request', async () => {
    await expect(http.getPage('file:///app/a', limits)).rejects.toThrow('http or https');
    expect(mockGet).not.toHaveBeenCalled();
  });

  test('aborts at timeoutMs', async () => {
    mockPendingResponse();
    const page = http.getPage(PAGE_URL, limits);
    jest.advanceTimersByTime(9_999);
    expect(getRequestConfig().signal!.aborted).toBe(false);
    jest.advanceTimersByTime(1);
    await expect(page).rejects.toMatchObject({ code: 'TIMEOUT' });
  });

  test('leaves no timer after a response', async () => {
    await http.getPage(PAGE_URL, limits);
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each(['before', 'during'])('rejects when signal aborts %s the request', async (timing) => {
    mockPendingResponse();
    const controller = new AbortController();
    if (timing === 'before') controller.abort();
    const page = http.getPage(PAGE_URL, { ...limits, signal: controller.signal });
    controller.abort();
    await expect(page).rejects.toMatchObject({ code: 'CANCELLED' });
  });

  test.each([
    ['loaded', { loaded: 101 }],
    ['total', { loaded: 1, total: 101 }],
    ['the partial text', { loaded: 0, event: { target: { response: 'a'.repeat(101) } } }],
  ])('aborts when %s exceeds maxBytes', async (_field, progress) => {
    mockPendingResponse();
    const page = http.getPage(PAGE_URL, limits);
    getRequestConfig().onDownloadProgress!(progress as AxiosProgressEvent);
    await expect(page).rejects.toMatchObject({ code: 'TOO_LARGE' });
  });

  test('rejects a complete body above maxBytes', async () => {
    mockResponse({ data: 'a'.repeat(101) });
    await expect(http.getPage(PAGE_URL, limits)).rejects.toMatchObject({ code: 'TOO_LARGE' });
  });

  test('omits the URL from a network error', async () => {
    mockGet.mockRejectedValue(new AxiosError(`Cannot reach ${PAGE_URL}`, 'ERR_NETWORK'));
    await expect(http.getPage(PAGE_URL, limits)).rejects.toThrow(
      /^request failed with code ERR_NETWORK$/,
    );
  });

  test('clears cookies after a failed request', async () => {
    mockGet.mockRejectedValue(new AxiosError('Network Error', 'ERR_NETWORK'));
    await expect(http.getPage(PAGE_URL, limits)).rejects.toMatchObject({ code: 'NETWORK' });
    expect(mockClearCookies).toHaveBeenCalledTimes(1);
  });
});

describe('downloadImage', () => {
  const destination: FileLocation = { root: 'documents', path: 'images/a.jpg' };
  const imageResponse = { data: { size: 3 }, headers: { 'content-type': 'image/png' } };
  const downloadImage = () => http.downloadImage('https://cdn.example/a', destination, limits);

  class MockFileReader {
    result = 'data:image/png;base64,AQID';
    onload?: () => void;
    readAsDataURL = () => this.onload?.();
  }

  beforeEach(() => {
    Object.assign(globalThis, { FileReader: MockFileReader });
    mockResponse(imageResponse);
  });

  test('writes the response bytes', async () => {
    const writeFile = jest.spyOn(RNFS, 'writeFile');
    await downloadImage();
    expect(writeFile).toHaveBeenCalledWith('/app/Documents/images/a.jpg', 'AQID', 'base64');
  });

  test('requests only decodable formats, without cookies', async () => {
    await downloadImage();
    expect(getRequestConfig()).toMatchObject({
      responseType: 'blob',
      withCredentials: false,
      headers: { Accept: 'image/jpeg,image/png,image/webp;q=0.8' },
    });
  });

  test.each([
    ['status 404', { status: 404 }, 'NOT_AN_IMAGE'],
    ['an HTML body', { headers: { 'content-type': 'text/html' } }, 'NOT_AN_IMAGE'],
    ['an SVG body', { headers: { 'content-type': 'image/svg+xml' } }, 'NOT_AN_IMAGE'],
    ['an empty body', { data: { size: 0 } }, 'NOT_AN_IMAGE'],
    ['a body above maxBytes', { data: { size: 101 } }, 'TOO_LARGE'],
  ])('rejects %s and leaves no file', async (_case, response, code) => {
    mockResponse({ ...imageResponse, ...response });
    await expect(downloadImage()).rejects.toMatchObject({ code });
    expect(mockFiles.size).toBe(0);
  });

  test('deletes the partial file of a failed write', async () => {
    jest.spyOn(RNFS, 'writeFile').mockImplementationOnce(async (path) => {
      mockFiles.set(path, 'partial');
      throw new Error('disk is full');
    });
    await expect(downloadImage()).rejects.toThrow('disk is full');
    expect(mockFiles.size).toBe(0);
  });
});
