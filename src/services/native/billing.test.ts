import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform, type EventSubscription } from 'react-native';
import type { Spec, StoreResult } from 'store-billing';

import { createEmitter } from '@/lib/emitter';
import { PRO_PRODUCT_ID } from '@/services/billing';

import { createBilling } from './billing';

let mockStore: Spec | null;

jest.mock('store-billing', () => ({
  __esModule: true,
  get default() {
    return mockStore;
  },
}));
jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }));

const PURCHASED: StoreResult = { status: 'purchased', transactionId: '2000001' };
const OWNED = { status: 'owned', transactionId: '2000001' };
const STORE_ERROR = new Error('Play Billing returned response code 2');

const billing = createBilling();
let store: jest.Mocked<Spec>;
let emitUpdate: (result: StoreResult) => void;

function setInternetReachable(isInternetReachable: boolean | null): void {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isInternetReachable } as NetInfoState);
}

beforeEach(() => {
  const updates = createEmitter<StoreResult>();
  emitUpdate = updates.emit;
  store = {
    getPrice: jest.fn().mockResolvedValue('$4.99'),
    purchaseProduct: jest.fn(),
    getPurchase: jest.fn(),
    restorePurchase: jest.fn(),
    observePurchases: jest.fn(),
    onPurchaseUpdate: jest.fn(
      (listener) => ({ remove: updates.addListener(listener) }) as EventSubscription,
    ),
  };
  mockStore = store;
  setInternetReachable(true);
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('getPrice', () => {
  test('returns the price of PRO_PRODUCT_ID', async () => {
    expect(await billing.getPrice()).toBe('$4.99');
    expect(store.getPrice).toHaveBeenCalledWith(PRO_PRODUCT_ID);
  });

  test.each([null, undefined])('returns null when the module resolves %s', async (price) => {
    store.getPrice.mockResolvedValue(price as null);
    expect(await billing.getPrice()).toBeNull();
  });

  test('returns null when the module rejects', async () => {
    store.getPrice.mockRejectedValue(STORE_ERROR);
    expect(await billing.getPrice()).toBeNull();
  });
});

describe('buy', () => {
  test('returns owned after purchasing PRO_PRODUCT_ID', async () => {
    store.purchaseProduct.mockResolvedValue(PURCHASED);
    expect(await billing.buy()).toEqual(OWNED);
    expect(store.purchaseProduct).toHaveBeenCalledWith(PRO_PRODUCT_ID);
  });

  test('returns a null transactionId when the store gives none', async () => {
    store.purchaseProduct.mockResolvedValue({ status: 'purchased' });
    expect(await billing.buy()).toEqual({ status: 'owned', transactionId: null });
  });

  test.each([
    ['pending', 'pending'],
    ['cancelled', 'cancelled'],
    ['unverified', 'failed'],
    ['revoked', 'failed'],
    ['absent', 'failed'],
  ] as const)('maps %s to %s', async (status, expectedStatus) => {
    store.purchaseProduct.mockResolvedValue({ status });
    expect(await billing.buy()).toEqual({ status: expectedStatus });
  });

  test.each([
    ['purchased', 'owned'],
    ['pending', 'pending'],
    ['unverified', 'failed'],
    ['absent', 'failed'],
  ] as const)('maps alreadyOwned with a %s purchase to %s', async (status, expectedStatus) => {
    store.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned' });
    store.getPurchase.mockResolvedValue({ status });
    expect(await billing.buy()).toMatchObject({ status: expectedStatus });
  });

  test('returns failed when the module rejects', async () => {
    store.purchaseProduct.mockRejectedValue(STORE_ERROR);
    expect(await billing.buy()).toEqual({ status: 'failed' });
  });
});

describe.each([
  ['isEntitled', 'getPurchase'],
  ['restore', 'restorePurchase'],
] as const)('%s', (method, storeMethod) => {
  test('returns owned when PRO_PRODUCT_ID is purchased', async () => {
    store[storeMethod].mockResolvedValue(PURCHASED);
    expect(await billing[method]()).toEqual(OWNED);
    expect(store[storeMethod]).toHaveBeenCalledWith(PRO_PRODUCT_ID);
  });

  test.each([
    ['pending', 'pending'],
    ['revoked', 'notOwned'],
    ['unverified', 'unknown'],
  ] as const)('maps %s to %s', async (status, expectedStatus) => {
    store[storeMethod].mockResolvedValue({ status });
    expect(await billing[method]()).toEqual({ status: expectedStatus });
  });

  test('returns unknown when the module rejects', async () => {
    store[storeMethod].mockRejectedValue(STORE_ERROR);
    expect(await billing[method]()).toEqual({ status: 'unknown' });
  });

  describe('with an absent purchase on Android', () => {
    beforeEach(() => {
      jest.replaceProperty(Platform, 'OS', 'android');
      store[storeMethod].mockResolvedValue({ status: 'absent' });
    });

    test('returns notOwned while Play is reachable', async () => {
      expect(await billing[method]()).toEqual({ status: 'notOwned' });
    });

    test.each([false, null])('returns unknown when isInternetReachable is %s', async (value) => {
      setInternetReachable(value);
      expect(await billing[method]()).toEqual({ status: 'unknown' });
    });

    test('returns unknown when NetInfo rejects', async () => {
      jest.mocked(NetInfo.fetch).mockRejectedValue(new Error('getCurrentState failed'));
      expect(await billing[method]()).toEqual({ status: 'unknown' });
    });

    test('returns unknown when the product query fails', async () => {
      store.getPrice.mockRejectedValue(STORE_ERROR);
      expect(await billing[method]()).toEqual({ status: 'unknown' });
    });
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('isEntitled maps absent to unknown', async () => {
    store.getPurchase.mockResolvedValue({ status: 'absent' });
    expect(await billing.isEntitled()).toEqual({ status: 'unknown' });
  });

  test('restore maps absent to notOwned', async () => {
    store.restorePurchase.mockResolvedValue({ status: 'absent' });
    expect(await billing.restore()).toEqual({ status: 'notOwned' });
  });

  test('restore returns cancelled when the sign-in prompt is dismissed', async () => {
    store.restorePurchase.mockResolvedValue({ status: 'cancelled' });
    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });
});

describe('addOwnershipListener', () => {
  test.each([
    ['purchased', 'owned'],
    ['pending', 'pending'],
    ['revoked', 'notOwned'],
    ['unverified', 'unknown'],
    ['absent', 'unknown'],
  ] as const)('reports a %s update as %s', (status, expectedStatus) => {
    const listener = jest.fn();
    billing.addOwnershipListener(listener);
    emitUpdate({ status });
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ status: expectedStatus }));
  });

  test('reports an update that is emitted during observePurchases', () => {
    const listener = jest.fn();
    store.observePurchases.mockImplementation(() => emitUpdate(PURCHASED));
    billing.addOwnershipListener(listener);
    expect(listener).toHaveBeenCalledWith(OWNED);
  });

  test('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = billing.addOwnershipListener(listener);
    unsubscribe();
    emitUpdate(PURCHASED);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('without the native module', () => {
  beforeEach(() => {
    mockStore = null;
  });

  test.each([
    ['getPrice', null],
    ['buy', { status: 'failed' }],
    ['restore', { status: 'unknown' }],
    ['isEntitled', { status: 'unknown' }],
  ] as const)('%s returns %j', async (method, expectedResult) => {
    expect(await billing[method]()).toEqual(expectedResult);
  });

  test('addOwnershipListener returns a callable unsubscribe function', () => {
    expect(billing.addOwnershipListener(jest.fn())).not.toThrow();
  });
});
