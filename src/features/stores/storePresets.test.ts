import { z } from 'zod';

import { matchStore } from './matchStore';
import { STORE_PRESETS } from './storePresets';

const presetSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]+$/),
  name: z.string().min(1),
  domains: z.array(z.string().regex(/^(?!www\.)[a-z0-9-]+(\.[a-z0-9-]+)+$/)).min(1),
  windowDays: z.int().min(1).max(365),
  countsFrom: z.enum(['purchase', 'shipment', 'delivery']),
  exception: z.string().min(1).nullable(),
  receiptAliases: z.array(z.string().min(1)),
  countries: z.array(z.string().regex(/^[A-Z]{2}$/)).min(1),
  pathPrefixes: z.array(z.string().regex(/^\/[a-z_-]+\/$/)),
});

describe('STORE_PRESETS', () => {
  it('has only valid entries', () => {
    expect(z.array(presetSchema).safeParse(STORE_PRESETS).error).toBeUndefined();
  });

  it('has unique ids', () => {
    expect(new Set(STORE_PRESETS.map(({ id }) => id)).size).toBe(STORE_PRESETS.length);
  });

  it('has no entry that another one shadows', () => {
    const shadowedPresets = STORE_PRESETS.filter((preset) =>
      preset.domains.some((domain) => {
        const url = `https://${domain}${preset.pathPrefixes?.[0] ?? '/'}`;
        return matchStore(url, STORE_PRESETS) !== preset;
      }),
    );
    expect(shadowedPresets).toEqual([]);
  });

  it('has no sample domain', () => {
    expect(matchStore('https://sampleshop.example/p/kettle', STORE_PRESETS)).toBeNull();
  });
});
