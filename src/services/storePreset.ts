/** One retailer and its typical return window. */
export interface StorePreset {
  id: string;
  name: string;
  /** Lower-case hostnames without `www.`; each also matches its subdomains. */
  domains: readonly string[];
  windowDays: number;
  /** The event from which the store counts its window. Absent means the purchase. */
  countsFrom?: 'purchase' | 'shipment' | 'delivery';
  /** Text for users that names products with a different window. */
  exception?: string | null;
  /** Spellings of the name as printed on receipts. */
  receiptAliases?: readonly string[];
  /** ISO 3166-1 alpha-2 codes of the countries where the window applies. */
  countries?: readonly string[];
  /** URL path prefixes that select this preset among those that share a domain. */
  pathPrefixes?: readonly string[];
}
