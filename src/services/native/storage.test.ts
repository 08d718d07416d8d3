import { createStorage } from './storage';

const SQLITE_VARIABLE_LIMIT = 999;
const mockRows = new Map<string, string>();
let remainingWriteCount = Infinity;

function checkVariableCount(keys: string[]): void {
  if (keys.length > SQLITE_VARIABLE_LIMIT) throw new Error('too many SQL variables');
}

function beginWrite(keys: string[]): void {
  checkVariableCount(keys);
  if (remainingWriteCount-- <= 0) throw new Error('database or disk is full');
}

const mockDatabase = {
  getAllKeys: async () => [...mockRows.keys()],
  getItem: async (key: string) => mockRows.get(key) ?? null,
  async getMany(keys: string[]) {
    checkVariableCount(keys);
    return Object.fromEntries(keys.map((key) => [key, mockRows.get(key) ?? null]));
  },
  async setMany(entries: Record<string, string>) {
    beginWrite(Object.keys(entries));
    for (const [key, value] of Object.entries(entries)) mockRows.set(key, value);
  },
  async removeMany(keys: string[]) {
    beginWrite(keys);
    for (const key of keys) mockRows.delete(key);
  },
  removeItem: (key: string) => mockDatabase.removeMany([key]),
};

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockDatabase,
}));

function createEntries(count: number, value: string): Record<string, string> {
  return Object.fromEntries(Array.from({ length: count }, (_, index) => [`key${index}`, value]));
}

async function readAllEntries(storage = createStorage()) {
  return storage.getMany(await storage.getAllKeys());
}

/** Stores 150 entries, then fails a write of 300 entries after `writeCount` transactions. */
async function failLargeWrite(writeCount: number) {
  const storage = createStorage();
  await storage.setMany(createEntries(150, 'old'));
  remainingWriteCount = writeCount;
  await expect(storage.setMany(createEntries(300, 'new'))).rejects.toThrow('disk is full');
  remainingWriteCount = Infinity;
  return storage;
}

beforeEach(() => {
  mockRows.clear();
  remainingWriteCount = Infinity;
});

test('getMany maps an absent key to null', async () => {
  const storage = createStorage();
  await storage.setMany({ present: '1' });
  expect(await storage.getMany(['present', 'absent'])).toEqual({ present: '1', absent: null });
});

test('removeItem removes only its key', async () => {
  const storage = createStorage();
  await storage.setMany({ first: '1', second: '2' });
  await storage.removeItem('first');
  expect(await storage.getAllKeys()).toEqual(['second']);
});

test('writes a small batch in one transaction', async () => {
  remainingWriteCount = 1;
  await createStorage().setMany(createEntries(100, 'value'));
  expect(mockRows.size).toBe(100);
});

test('writes and reads 10,000 keys within the SQLite variable limit', async () => {
  const entries = createEntries(10_000, 'value');
  await createStorage().setMany(entries);
  expect(await readAllEntries()).toEqual(entries);
});

describe.each([0, 1, 2, 3, 4])('a large write that fails after %i transactions', (writeCount) => {
  test('changes nothing in the same process', async () => {
    const storage = await failLargeWrite(writeCount);
    expect(await readAllEntries(storage)).toEqual(createEntries(150, 'old'));
  });

  test('changes nothing after a restart', async () => {
    await failLargeWrite(writeCount);
    expect(await readAllEntries()).toEqual(createEntries(150, 'old'));
  });
});

test('resumes an interrupted rollback', async () => {
  const storage = await failLargeWrite(4);
  remainingWriteCount = 4;
  await expect(storage.getAllKeys()).rejects.toThrow('disk is full');
  remainingWriteCount = Infinity;
  expect(await readAllEntries(storage)).toEqual(createEntries(150, 'old'));
});

test('a rollback does not revert a later write', async () => {
  const storage = await failLargeWrite(2);
  await storage.setMany({ key0: 'later' });
  expect(await readAllEntries()).toEqual({ ...createEntries(150, 'old'), key0: 'later' });
});
