const REGION_PATTERN = /[-_]([a-z]{2})(?:[-_]|$)/i;

/** Returns the ISO 3166-1 alpha-2 code in the BCP 47 tag `locale`, or '' when it has none. */
export function getRegion(locale: string): string {
  return REGION_PATTERN.exec(locale)?.[1]?.toUpperCase() ?? '';
}
