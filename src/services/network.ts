import type { FileLocation } from './files';

export interface RequestLimits {
  /** Limit on the whole request, including redirects and the body. */
  timeoutMs: number;
  maxBytes: number;
  signal?: AbortSignal;
}

export interface PageResponse {
  html: string;
  /** The URL after redirects. */
  finalUrl: string;
  /** HTTP status of the final response. */
  status: number;
}

/** Requests carry no cookies. Both methods reject on a network error or an exceeded limit. */
export interface HttpClient {
  /** Resolves for every HTTP status, because a refused request still reveals `finalUrl`. */
  getPage(url: string, limits: RequestLimits): Promise<PageResponse>;
  /** Also rejects, leaving no file, when the response is not a successful image response. */
  downloadImage(url: string, destination: FileLocation, limits: RequestLimits): Promise<void>;
}

export interface Connectivity {
  /** Resolves true only when the device is known to be offline. */
  isOffline(): Promise<boolean>;
}
