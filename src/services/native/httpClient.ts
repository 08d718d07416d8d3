import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import type { Localization } from '@/services/device';
import type { HttpClient } from '@/services/network';

import { deleteIfExists, prepareDestination } from './fileSystem';
import { RequestError, sendRequest, upgradeToHttps } from './sendRequest';

// Desktop browsers, because stores serve phones different markup and the extractor reads the
// desktop markup.
const SAFARI_USER_AGENT =
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.0 Safari/605.1.15';
const CHROME_USER_AGENT =
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/144.0.0.0 Safari/537.36';

const PAGE_ACCEPT = 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8';
// No wildcard: image servers would answer it with AVIF, which older systems cannot decode.
const IMAGE_ACCEPT = 'image/jpeg,image/png,image/webp;q=0.8';
const DECODABLE_IMAGE_TYPE_PATTERN = /^image\/(jpe?g|png|webp|gif)\b/i;

function buildHeaders(accept: string, locale: string): Record<string, string> {
  const [language] = locale.split('-');
  return {
    Accept: accept,
    'Accept-Language': `${locale},${language};q=0.9`,
    'User-Agent': Platform.OS === 'ios' ? SAFARI_USER_AGENT : CHROME_USER_AGENT,
  };
}

/** `FileReader` encodes natively, which keeps the bytes off the JavaScript thread. */
function readAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createHttpClient(localization: Localization): HttpClient {
  return {
    async getPage(url, limits) {
      const headers = buildHeaders(PAGE_ACCEPT, localization.getLocale());
      const response = await sendRequest(url, { ...limits, headers, responseType: 'text' });
      const request: XMLHttpRequest = response.request;
      return {
        html: response.data,
        finalUrl: request.responseURL || upgradeToHttps(url),
        status: response.status,
      };
    },

    async downloadImage(url, destination, limits) {
      const headers = buildHeaders(IMAGE_ACCEPT, localization.getLocale());
      const response = await sendRequest(url, { ...limits, headers, responseType: 'blob' });
      const { status, data: blob } = response;
      const contentType = String(response.headers['content-type']);
      if (status !== 200 || !DECODABLE_IMAGE_TYPE_PATTERN.test(contentType) || blob.size === 0) {
        throw new RequestError(
          'NOT_AN_IMAGE',
          `expected an image, received status ${status}, type ${contentType}, ${blob.size} bytes`,
        );
      }

      const base64 = await readAsBase64(blob);
      const path = await prepareDestination(destination);
      try {
        await RNFS.writeFile(path, base64, 'base64');
      } catch (error) {
        // A failed write leaves a partial file on Android.
        await deleteIfExists(path);
        throw error;
      }
    },
  };
}
