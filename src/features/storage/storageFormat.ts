import type { ZodType } from 'zod';

import type { KeyValueStorage } from '@/services/device';

import { type Entitlement, entitlementSchema, FREE_ENTITLEMENT } from './entitlementSchema';
import { type ReturnItem, returnItemSchema } from './returnItemSchema';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from './settingsSchema';

const FORMAT_VERSION = '1';
const FORMAT_VERSION_KEY = 'formatVersion';
const SETTINGS_KEY = 'settings';
const ENTITLEMENT_KEY = 'entitlement';
const PERMISSION_REQUESTED_KEY = 'hasRequestedNotifications';
const ITEM_KEY_PREFIX = 'item:';

export interface StoredData {
  items: readonly ReturnItem[];
  settings: Settings;
  entitlement: Entitlement;
  /** Android cannot distinguish a permission that was never requested from a denied one. */
  hasRequestedNotifications: boolean;
  /** Ids of stored items that failed validation. Their records and files stay untouched. */
  corruptItemIds: readonly string[];
  /** True when the settings record failed validation and `settings` holds the defaults. */
  hasCorruptSettings: boolean;
}

/** The records to write in one batch. `items` holds only new and changed items. */
export interface Changes {
  items?: readonly ReturnItem[];
  settings?: Settings;
  entitlement?: Entitlement;
  hasRequestedNotifications?: true;
}

export function getItemKey(itemId: string): string {
  return ITEM_KEY_PREFIX + itemId;
}

/** Returns null when `json` is malformed or fails `schema`. */
function parseRecord<Record>(json: string, schema: ZodType<Record>): Record | null {
  try {
    return schema.safeParse(JSON.parse(json)).data ?? null;
  } catch {
    return null;
  }
}

/** Rejects when the storage cannot be read or has an unknown format version. */
export async function readStoredData(storage: KeyValueStorage): Promise<StoredData> {
  const keys = await storage.getAllKeys();
  const values = await storage.getMany(keys);
  const formatVersion = values[FORMAT_VERSION_KEY] ?? FORMAT_VERSION;
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion must be ${FORMAT_VERSION}, received ${formatVersion}`);
  }

  const items: ReturnItem[] = [];
  const corruptItemIds: string[] = [];
  for (const key of keys) {
    if (!key.startsWith(ITEM_KEY_PREFIX)) continue;
    const itemId = key.slice(ITEM_KEY_PREFIX.length);
    const item = parseRecord(values[key] ?? '', returnItemSchema);
    if (item?.id === itemId) items.push(item);
    else corruptItemIds.push(itemId);
  }

  const settingsJson = values[SETTINGS_KEY];
  const settings = settingsJson ? parseRecord(settingsJson, settingsSchema) : DEFAULT_SETTINGS;
  const entitlementJson = values[ENTITLEMENT_KEY];
  // The store check at launch restores an entitlement whose record is corrupt.
  const entitlement = entitlementJson ? parseRecord(entitlementJson, entitlementSchema) : null;
  return {
    items,
    settings: settings ?? DEFAULT_SETTINGS,
    entitlement: entitlement ?? FREE_ENTITLEMENT,
    hasRequestedNotifications: values[PERMISSION_REQUESTED_KEY] === 'true',
    corruptItemIds,
    hasCorruptSettings: settings === null,
  };
}

/** Throws when a record fails its schema, so that the app never writes what it cannot read. */
export function serializeChanges(changes: Changes): Record<string, string> {
  const entries: Record<string, string> = { [FORMAT_VERSION_KEY]: FORMAT_VERSION };
  for (const item of changes.items ?? []) {
    entries[getItemKey(item.id)] = JSON.stringify(returnItemSchema.parse(item));
  }
  if (changes.settings) {
    entries[SETTINGS_KEY] = JSON.stringify(settingsSchema.parse(changes.settings));
  }
  if (changes.entitlement) {
    entries[ENTITLEMENT_KEY] = JSON.stringify(entitlementSchema.parse(changes.entitlement));
  }
  if (changes.hasRequestedNotifications) entries[PERMISSION_REQUESTED_KEY] = 'true';
  return entries;
}
