import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, test } from '@playwright/test';

import { handleRelayRequest } from '../../dev/server/relay.mts';
import { parseRequestableUrl } from '../../src/features/productPage/parseRequestableUrl';

const SAME_ORIGIN = { 'Sec-Fetch-Site': 'same-origin' };
const originalFetch = globalThis.fetch;
const server = createServer((request, response) =>
  handleRelayRequest(request, response, parseRequestableUrl),
);
let upstreamUrls: string[];

/** Replaces the relay's `fetch`, so no request leaves the process. */
function stubUpstream(redirects: Record<string, string> = {}) {
  upstreamUrls = [];
  globalThis.fetch = async (url) => {
    upstreamUrls.push(String(url));
    const location = redirects[String(url)];
    return location
      ? new Response(null, { status: 302, headers: { location } })
      : new Response('page');
  };
}

function getRelayUrl(url: string) {
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/?url=${encodeURIComponent(url)}`;
}

test.beforeEach(() => new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve)));
test.afterEach(() => {
  globalThis.fetch = originalFetch;
  server.close();
});

test('follows a redirect over https and reports the final URL', async ({ request }) => {
  stubUpstream({ 'https://short.example/k': 'http://shop.example/kettle' });
  const response = await request.post(getRelayUrl('https://short.example/k'), {
    headers: SAME_ORIGIN,
  });
  expect(response.headers()['x-final-url']).toBe('https://shop.example/kettle');
});

test('refuses a caller from another site', async ({ request }) => {
  stubUpstream();
  const response = await request.post(getRelayUrl('https://shop.example/k'), {
    headers: { 'Sec-Fetch-Site': 'cross-site' },
  });
  expect(response.status()).toBe(403);
});

test('does not follow a redirect to a local host', async ({ request }) => {
  stubUpstream({ 'https://short.example/k': 'https://printer.local/' });
  await request.post(getRelayUrl('https://short.example/k'), { headers: SAME_ORIGIN });
  expect(upstreamUrls).toEqual(['https://short.example/k']);
});
