import axios, { type AxiosProgressEvent, type AxiosResponse } from 'axios';
import { Networking } from 'react-native';

import type { RequestLimits } from '@/services/network';

interface BodyByResponseType {
  text: string;
  blob: Blob;
}

export interface RequestOptions<Type> extends RequestLimits {
  responseType: Type;
  headers: Record<string, string>;
}

/** Holds no URL, unlike an `AxiosError`. */
export class RequestError extends Error {
  override readonly name = 'RequestError';

  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Release builds block cleartext HTTP, and XMLHttpRequest would also read a `file:` URL. */
export function upgradeToHttps(url: string): string {
  const schemePattern = /^https?:\/\//i;
  if (!schemePattern.test(url)) {
    throw new RequestError('UNSUPPORTED_SCHEME', 'url must use the http or https scheme');
  }
  return url.replace(schemePattern, 'https://');
}

/** For text, returns the number of UTF-16 code units, which is a lower bound of the byte count. */
function getBodySize(body: string | Blob | null | undefined): number {
  return typeof body === 'string' ? body.length : (body?.size ?? 0);
}

/** For a text response Android reports a constant `loaded`, so the partial body is measured too. */
function getProgressSize({ loaded, total, event }: AxiosProgressEvent): number {
  const request: XMLHttpRequest | null | undefined = event?.target;
  return Math.max(loaded, total ?? 0, getBodySize(request?.response));
}

/**
 * Sends a GET request without cookies or caching, and resolves for every HTTP status. It enforces
 * both limits itself: axios ignores `maxContentLength` here, and iOS times only idle periods.
 */
export async function sendRequest<Type extends keyof BodyByResponseType>(
  url: string,
  { responseType, headers, timeoutMs, maxBytes, signal }: RequestOptions<Type>,
): Promise<AxiosResponse<BodyByResponseType[Type]>> {
  const httpsUrl = upgradeToHttps(url);
  const controller = new AbortController();
  let abortError: RequestError | undefined;

  function abortRequest(code: string, message: string): void {
    abortError ??= new RequestError(code, message);
    controller.abort();
  }
  function enforceMaxBytes(size: number): void {
    if (size > maxBytes) abortRequest('TOO_LARGE', `response exceeded maxBytes ${maxBytes}`);
  }
  const cancelRequest = (): void => abortRequest('CANCELLED', 'request was cancelled by signal');

  if (signal?.aborted) cancelRequest();
  signal?.addEventListener('abort', cancelRequest);
  const timer = setTimeout(
    () => abortRequest('TIMEOUT', `request exceeded timeoutMs ${timeoutMs}`),
    timeoutMs,
  );

  try {
    const response = await axios.get<BodyByResponseType[Type]>(httpsUrl, {
      responseType,
      headers: { ...headers, 'Cache-Control': 'no-store' },
      withCredentials: false,
      validateStatus: () => true,
      signal: controller.signal,
      onDownloadProgress: (progress) => enforceMaxBytes(getProgressSize(progress)),
    });
    // Progress events are throttled, and count compressed bytes on Android.
    enforceMaxBytes(getBodySize(response.data));
    if (abortError) throw abortError;
    return response;
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    throw abortError ?? new RequestError('NETWORK', `request failed with code ${error.code}`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancelRequest);
    // iOS attaches stored cookies to redirects even when `withCredentials` is false. The callback
    // is not awaited, because Android never calls it on a device without a WebView.
    Networking.clearCookies(() => undefined);
  }
}
