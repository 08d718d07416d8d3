export const PRO_PRODUCT_ID = 'app.keepby.pro';

export interface Owned {
  status: 'owned';
  transactionId: string | null;
}

/** `notOwned` is a definite answer from the store; every doubtful case is `unknown`. */
export type Ownership = Owned | { status: 'notOwned' | 'pending' | 'unknown' };

export type PurchaseResult = Owned | { status: 'pending' | 'cancelled' | 'failed' };

export type RestoreResult = Ownership | { status: 'cancelled' };

export interface Billing {
  /** Resolves the localized price, or null when the store does not offer the product. */
  getPrice(): Promise<string | null>;
  buy(): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt. */
  restore(): Promise<RestoreResult>;
  /** Checks without a prompt, and acknowledges any outstanding purchase. */
  isEntitled(): Promise<Ownership>;
  /** Reports approvals and revocations. Returns the function that unsubscribes. */
  addOwnershipListener(listener: (ownership: Ownership) => void): () => void;
}
