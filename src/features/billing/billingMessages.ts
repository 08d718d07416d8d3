import type { PurchaseResult, RestoreResult } from '@/services/billing';

import { EntitlementSaveError } from './entitlementActions';

export interface BillingMessage {
  message: string;
  tone: 'primary' | 'neutral' | 'danger';
  isOwned?: true;
}

const PENDING: BillingMessage = {
  message: 'Your purchase is waiting for approval. Pro unlocks as soon as it goes through.',
  tone: 'neutral',
};

export const PURCHASE_MESSAGES: Record<PurchaseResult['status'], BillingMessage> = {
  owned: { message: 'Keepby Pro is unlocked. Thank you!', tone: 'primary', isOwned: true },
  pending: PENDING,
  cancelled: { message: 'Purchase cancelled. You haven’t been charged.', tone: 'neutral' },
  failed: {
    message: 'The purchase didn’t go through. Check your connection and try again.',
    tone: 'danger',
  },
};

export const RESTORE_MESSAGES: Record<RestoreResult['status'], BillingMessage> = {
  owned: { message: 'Keepby Pro is restored.', tone: 'primary', isOwned: true },
  pending: PENDING,
  cancelled: { message: 'Restore cancelled.', tone: 'neutral' },
  notOwned: {
    message: 'No purchase found. Check that you’re signed in to the account you bought with.',
    tone: 'neutral',
  },
  unknown: {
    message: 'Couldn’t reach the store. Check your connection and try again.',
    tone: 'danger',
  },
};

/** Returns `storeFailure` unless the store answered and only the local write failed. */
export function describeBillingError(error: Error, storeFailure: BillingMessage): BillingMessage {
  if (!(error instanceof EntitlementSaveError)) return storeFailure;
  return {
    message: 'Couldn’t save your purchase on this phone. Free up some space, then tap Restore.',
    tone: 'danger',
  };
}
