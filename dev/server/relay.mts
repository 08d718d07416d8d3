import type { IncomingMessage, ServerResponse } from 'node:http';

import type { Plugin } from 'vite';

const LINK_RULES_PATH = '../src/features/productPage/parseRequestableUrl.ts';
const TIMEOUT_MS = 10_000;
const MAX_BYTES = 8 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 8;

/** The app's `parseRequestableUrl`. */
type UrlParser = (text: string) => { href: string } | null;

/** Follows redirects itself, so that the app's link rules apply to every hop. */
async function fetchPublicUrl(
  url: string,
  headers: HeadersInit,
  parseUrl: UrlParser,
): Promise<{ upstream: Response; finalUrl: string }> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  let nextUrl = url;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const finalUrl = parseUrl(nextUrl)?.href;
    if (finalUrl === undefined) throw new Error('url must name a public https host');
    const upstream = await fetch(finalUrl, { headers, signal, redirect: 'manual' });
    const location = upstream.headers.get('location');
    if (location === null) return { upstream, finalUrl };
    nextUrl = new URL(location, finalUrl).href;
  }
  throw new Error(`redirect count exceeded ${MAX_REDIRECT_COUNT}`);
}

async function readBody({ body }: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_BYTES) throw new Error(`body exceeded ${MAX_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Fetches `?url=` for the preview page, which the browser forbids to read another origin. */
export async function handleRelayRequest(
  request: IncomingMessage,
  response: ServerResponse,
  parseUrl: UrlParser,
): Promise<void> {
  // Only a script can send a POST with this origin marker, so no other site or link can call it.
  if (request.method !== 'POST' || request.headers['sec-fetch-site'] !== 'same-origin') {
    response.writeHead(403).end('relay accepts only same-origin POST requests');
    return;
  }
  try {
    const url = new URL(request.url ?? '', 'http://127.0.0.1').searchParams.get('url') ?? '';
    const headers = {
      Accept: request.headers.accept ?? '*/*',
      'Accept-Language': request.headers['accept-language'] ?? 'en',
      'User-Agent': request.headers['user-agent'] ?? '',
    };
    const { upstream, finalUrl } = await fetchPublicUrl(url, headers, parseUrl);
    const body = await readBody(upstream);
    response
      .writeHead(200, {
        'Content-Type': upstream.headers.get('content-type') ?? 'application/octet-stream',
        'X-Final-Url': finalUrl,
        'X-Final-Status': upstream.status,
      })
      .end(body);
  } catch (error) {
    response.writeHead(502).end(String(error));
  }
}

export function createRelayPlugin(): Plugin {
  return {
    name: 'relay',
    configureServer(server) {
      server.middlewares.use('/relay', async (request, response) => {
        const { parseRequestableUrl } = await server.ssrLoadModule(LINK_RULES_PATH);
        await handleRelayRequest(request, response, parseRequestableUrl);
      });
    },
  };
}
