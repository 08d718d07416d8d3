import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import StoreBilling, { type Spec, type StoreResult } from 'store-billing';

import {
  PRO_PRODUCT_ID,
  type Billing,
  type Ownership,
  type PurchaseResult,
  type RestoreResult,
} from '@/services/billing';

function getStore(): Spec {
  if (!StoreBilling) throw new Error('The StoreBilling native module is not linked.');
  return StoreBilling;
}

function convertToOwnership(result: StoreResult): Ownership {
  switch (result.status) {
    case 'purchased':
      return { status: 'owned', transactionId: result.transactionId ?? null };
    case 'pending':
      return { status: 'pending' };
    case 'revoked':
      return { status: 'notOwned' };
    default:
      return { status: 'unknown' };
  }
}

async function getPrice(): Promise<string | null> {
  try {
    // iOS resolves nil as undefined.
    return (await getStore().getPrice(PRO_PRODUCT_ID)) ?? null;
  } catch {
    return null;
  }
}

/**
 * Play reports a refund only by omitting the purchase, but an empty offline cache gives the same
 * result. An absent purchase is therefore definite only while Play is reachable.
 */
async function isPlayReachable(): Promise<boolean> {
  const { isInternetReachable } = await NetInfo.fetch();
  return isInternetReachable === true && (await getPrice()) !== null;
}

async function checkOwnership(): Promise<Ownership> {
  try {
    const result = await getStore().getPurchase(PRO_PRODUCT_ID);
    if (result.status !== 'absent') return convertToOwnership(result);
    // StoreKit also reports no purchase while the user is signed out.
    const isDefinite = Platform.OS === 'android' && (await isPlayReachable());
    return { status: isDefinite ? 'notOwned' : 'unknown' };
  } catch {
    return { status: 'unknown' };
  }
}

async function restorePurchase(): Promise<RestoreResult> {
  try {
    const result = await getStore().restorePurchase(PRO_PRODUCT_ID);
    if (result.status === 'cancelled') return { status: 'cancelled' };
    if (result.status !== 'absent') return convertToOwnership(result);
    // On iOS, the status is absent only after AppStore.sync() has succeeded.
    const isDefinite = Platform.OS === 'ios' || (await isPlayReachable());
    return { status: isDefinite ? 'notOwned' : 'unknown' };
  } catch {
    return { status: 'unknown' };
  }
}

async function buyProduct(): Promise<PurchaseResult> {
  try {
    const result = await getStore().purchaseProduct(PRO_PRODUCT_ID);
    if (result.status === 'cancelled') return { status: 'cancelled' };
    const ownership =
      result.status === 'alreadyOwned' ? await checkOwnership() : convertToOwnership(result);
    if (ownership.status === 'owned') return ownership;
    return { status: ownership.status === 'pending' ? 'pending' : 'failed' };
  } catch {
    return { status: 'failed' };
  }
}

function addOwnershipListener(listener: (ownership: Ownership) => void): () => void {
  // Subscribe first: StoreKit delivers unfinished transactions as soon as it is observed.
  const subscription = StoreBilling?.onPurchaseUpdate((result) => {
    listener(convertToOwnership(result));
  });
  StoreBilling?.observePurchases(PRO_PRODUCT_ID);
  return () => subscription?.remove();
}

/** No method rejects: a store error or a missing native module yields null, failed or unknown. */
export function createBilling(): Billing {
  return {
    getPrice,
    buy: buyProduct,
    restore: restorePurchase,
    isEntitled: checkOwnership,
    addOwnershipListener,
  };
}
