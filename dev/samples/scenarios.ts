import type { FakeServices } from '../../test/fakes/fakeServices';
import {
  BACKPACK,
  COAT,
  DONE_RETURNS,
  HARD_RETURNS,
  HEADPHONES,
  type SampleReturn,
  SHOES,
  SUNGLASSES,
  TEAPOT,
} from './sampleReturns';

export interface Scenario {
  returns: SampleReturn[];
  isPro?: boolean;
  /** Adjusts the fakes at each launch. */
  configure?(services: FakeServices): void;
}

const DEFAULT_RETURNS = [HEADPHONES, SHOES, COAT, SUNGLASSES, ...DONE_RETURNS];
const SEASON_RETURNS = [HEADPHONES, SHOES, COAT, TEAPOT, BACKPACK, SUNGLASSES];

const SCENARIOS: Record<string, Scenario | undefined> = {
  default: { returns: DEFAULT_RETURNS },
  empty: { returns: [] },
  atLimit: { returns: [...DEFAULT_RETURNS, TEAPOT] },
  upgraded: { returns: [...SEASON_RETURNS, ...DONE_RETURNS], isPro: true },
  upgradedEmpty: { returns: [], isPro: true },
  onlyMissed: { returns: [SUNGLASSES, { ...COAT, daysLeft: -1 }] },
  onlyDone: { returns: DONE_RETURNS },
  noPrices: { returns: [SHOES, COAT, TEAPOT].map((sample) => ({ ...sample, price: null })) },
  hardContent: { returns: HARD_RETURNS, isPro: true },
  thousand: {
    returns: Array.from({ length: 1000 }, (_, index) => ({
      ...(SEASON_RETURNS[index % SEASON_RETURNS.length] ?? COAT),
      daysLeft: (index % 100) - 10,
      windowDays: 90,
      receipt: undefined,
    })),
    isPro: true,
  },
  notificationsBlocked: {
    returns: DEFAULT_RETURNS,
    configure({ scheduler }) {
      scheduler.permission = 'denied';
    },
  },
  corruptItem: {
    returns: DEFAULT_RETURNS,
    configure: ({ storage }) => storage.values.set('item:corrupt', '{"title":'),
  },
  loading: {
    returns: [],
    configure({ storage }) {
      storage.getAllKeys = () => new Promise(() => undefined);
    },
  },
  storageError: {
    returns: [],
    configure({ storage }) {
      storage.getAllKeys = () => Promise.reject(new Error('simulated read failure'));
    },
  },
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario)
    throw new Error(`scenario must be one of ${SCENARIO_NAMES.join(', ')}, received ${name}`);
  return scenario;
}
