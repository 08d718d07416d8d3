import { URL } from 'whatwg-url-minimum';

import type { StorePreset } from '@/services/storePreset';

/** Returns the length of the longest domain of `preset` that covers `hostname`, or 0. */
function getDomainMatchLength(preset: StorePreset, hostname: string): number {
  const lengths = preset.domains
    .filter((domain) => hostname === domain || hostname.endsWith(`.${domain}`))
    .map((domain) => domain.length);
  return Math.max(0, ...lengths);
}

/** Returns the length of the longest matching prefix, 0 without prefixes, and -1 on a mismatch. */
function getPathMatchLength(preset: StorePreset, path: string): number {
  const prefixes = preset.pathPrefixes ?? [];
  if (prefixes.length === 0) return 0;
  const lengths = prefixes
    .filter((prefix) => path.startsWith(prefix))
    .map((prefix) => prefix.length);
  return Math.max(-1, ...lengths);
}

/**
 * Returns the preset with the longest matching domain, then the longest matching path prefix.
 * A preset with path prefixes matches only under one of them.
 */
export function matchStore(url: string, presets: readonly StorePreset[]): StorePreset | null {
  const parsedUrl = URL.parse(url);
  if (!parsedUrl) return null;
  const hostname = parsedUrl.hostname.replace(/\.$/, '');
  const path = `${parsedUrl.pathname.toLowerCase()}/`;

  const [bestMatch] = presets
    .map((preset) => ({
      preset,
      domainLength: getDomainMatchLength(preset, hostname),
      pathLength: getPathMatchLength(preset, path),
    }))
    .filter(({ domainLength, pathLength }) => domainLength > 0 && pathLength >= 0)
    .sort(
      (first, second) =>
        second.domainLength - first.domainLength || second.pathLength - first.pathLength,
    );
  return bestMatch?.preset ?? null;
}
