import { createEmitter } from '@/lib/emitter';
import type { Billing, Owned, Ownership, PurchaseResult } from '@/services/billing';

export const OWNED: Owned = { status: 'owned', transactionId: 'sandbox-1' };

export interface FakeBilling extends Billing {
  price: string | null;
  purchaseResult: PurchaseResult;
  /** The result of `isEntitled`. */
  ownership: Ownership;
  /** The result of `restore` while `ownership` is not `owned`. */
  restoreResult: Ownership;
  emitOwnership(ownership: Ownership): void;
}

export function createFakeBilling(): FakeBilling {
  const updates = createEmitter<Ownership>();
  const billing: FakeBilling = {
    price: '$4.99',
    purchaseResult: OWNED,
    ownership: { status: 'unknown' },
    restoreResult: { status: 'notOwned' },
    emitOwnership(ownership) {
      billing.ownership = ownership;
      updates.emit(ownership);
    },
    getPrice: async () => billing.price,
    async buy() {
      if (billing.purchaseResult.status === 'owned') billing.ownership = billing.purchaseResult;
      return billing.purchaseResult;
    },
    restore: async () =>
      billing.ownership.status === 'owned' ? billing.ownership : billing.restoreResult,
    isEntitled: async () => billing.ownership,
    addOwnershipListener: updates.addListener,
  };
  return billing;
}
