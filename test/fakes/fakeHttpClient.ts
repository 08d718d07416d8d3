import type { FileStore } from '@/services/files';
import type { HttpClient, PageResponse } from '@/services/network';

export interface FakeHttpClient extends HttpClient {
  /** Canned responses by URL. Any other URL times out. */
  pages: Map<string, Pick<PageResponse, 'html'> & Partial<PageResponse>>;
  /** Displayable image URIs by URL. Any other URL times out. */
  images: Map<string, string>;
  requestedUrls: string[];
}

export function createFakeHttpClient(files: FileStore): FakeHttpClient {
  function getResponse<Response>(responses: Map<string, Response>, url: string): Response {
    http.requestedUrls.push(url);
    const response = responses.get(url);
    if (response === undefined) throw new Error('request timed out');
    return response;
  }
  const http: FakeHttpClient = {
    pages: new Map(),
    images: new Map(),
    requestedUrls: [],
    getPage: async (url) => ({ finalUrl: url, status: 200, ...getResponse(http.pages, url) }),
    downloadImage: async (url, destination) =>
      files.writeText(destination, getResponse(http.images, url)),
  };
  return http;
}
