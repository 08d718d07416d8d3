import { FREE_ENTITLEMENT } from '@/features/storage/entitlementSchema';
import { createRepository } from '@/features/storage/repository';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { DEFAULT_SETTINGS, type Settings } from '@/features/storage/settingsSchema';
import { serializeChanges } from '@/features/storage/storageFormat';

import { createFakeServices } from '../fakes/fakeServices';

export interface SeedData {
  items?: ReturnItem[];
  settings?: Partial<Settings>;
  isPro?: boolean;
}

/** Fake services whose storage holds the seed data. Seeded items imply a granted permission. */
export function createSeededServices({ items = [], settings, isPro = false }: SeedData = {}) {
  const entries = serializeChanges({
    items,
    settings: settings && { ...DEFAULT_SETTINGS, ...settings },
    entitlement: isPro ? { ...FREE_ENTITLEMENT, isPro } : undefined,
    hasRequestedNotifications: items.length > 0 || undefined,
  });
  const services = createFakeServices(new Map(Object.entries(entries)));
  if (items.length > 0) services.scheduler.permission = 'granted';
  return services;
}

/** An `ActionContext` over seeded fakes. */
export function createTestContext(seedData?: SeedData) {
  const services = createSeededServices(seedData);
  return { ...services, repository: createRepository(services.storage) };
}
