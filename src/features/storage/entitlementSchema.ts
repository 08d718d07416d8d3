import { z } from 'zod';

import { PRO_PRODUCT_ID } from '@/services/billing';

import { instantSchema } from './returnItemSchema';

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string(),
  transactionId: z.string().nullable(),
  verifiedAt: instantSchema.nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: PRO_PRODUCT_ID,
  transactionId: null,
  verifiedAt: null,
};
