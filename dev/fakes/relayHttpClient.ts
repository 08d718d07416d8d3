import type { FileStore } from '@/services/files';
import type { HttpClient, RequestLimits } from '@/services/network';

import type { FakeHttpClient } from '../../test/fakes/fakeHttpClient';

const SAMPLE_LATENCY_MS = 500;
/** Keeps a stored picture well under the browser's `localStorage` quota. */
const STORED_IMAGE_WIDTH = 256;

function isSampleUrl(url: string): boolean {
  return new URL(url).hostname.endsWith('.example');
}

async function requestThroughRelay(
  url: string,
  accept: string,
  { signal }: RequestLimits,
): Promise<Response> {
  const response = await fetch(`/relay?url=${encodeURIComponent(url)}`, {
    method: 'POST',
    headers: { Accept: accept },
    signal,
  });
  if (!response.ok) throw new Error(`relay returned status ${response.status}`);
  return response;
}

async function createDataUri(image: Blob): Promise<string> {
  const bitmap = await createImageBitmap(image, {
    resizeWidth: STORED_IMAGE_WIDTH,
    resizeQuality: 'high',
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width,
    height: bitmap.height,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/webp');
}

/** Answers `.example` hosts from `samples`, and real hosts through the dev server's relay. */
export function createRelayHttpClient(samples: FakeHttpClient, files: FileStore): HttpClient {
  const { getPage: getSamplePage, downloadImage: downloadSampleImage } = samples;
  return {
    async getPage(url, limits) {
      if (isSampleUrl(url)) {
        await new Promise((resolve) => setTimeout(resolve, SAMPLE_LATENCY_MS));
        return getSamplePage(url, limits);
      }
      const response = await requestThroughRelay(url, 'text/html', limits);
      return {
        html: await response.text(),
        finalUrl: response.headers.get('X-Final-Url') ?? url,
        status: Number(response.headers.get('X-Final-Status')),
      };
    },
    async downloadImage(url, destination, limits) {
      if (isSampleUrl(url)) return downloadSampleImage(url, destination, limits);
      const response = await requestThroughRelay(url, 'image/*', limits);
      await files.writeText(destination, await createDataUri(await response.blob()));
    },
  };
}
