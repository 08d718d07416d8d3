import storageSnapshot from '../../../test/fixtures/storage-format-1.json';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { createReturnItem, createReturnItems } from '../../../test/helpers/createReturnItem';
import { createTestContext } from '../../../test/helpers/createTestContext';
import { createRepository } from './repository';
import { DEFAULT_SETTINGS } from './settingsSchema';

describe('reading', () => {
  test('opens a format-1 snapshot whole', async () => {
    const storage = createFakeStorage(new Map(Object.entries(storageSnapshot)));
    const itemValues = Object.entries(storageSnapshot).filter(([key]) => key.startsWith('item:'));
    expect(await createRepository(storage).getData()).toEqual({
      items: itemValues.map(([, json]) => JSON.parse(json)),
      settings: JSON.parse(storageSnapshot.settings),
      entitlement: JSON.parse(storageSnapshot.entitlement),
      hasRequestedNotifications: true,
      corruptItemIds: [],
      hasCorruptSettings: false,
    });
  });

  test('defaults to reminders on and the summary off', async () => {
    const { settings } = await createRepository(createFakeStorage()).getData();
    expect(settings).toMatchObject({
      remindersEnabled: true,
      dailySummaryEnabled: false,
      crashReportsEnabled: true,
    });
  });

  test('rejects an unknown format version', async () => {
    const storage = createFakeStorage(new Map([['formatVersion', '2']]));
    await expect(createRepository(storage).getData()).rejects.toThrow(
      'formatVersion must be 1, received 2',
    );
  });

  test.each(['{"title":', 'null', '{"id":"corrupt"}'])(
    'skips the corrupt item %s',
    async (json) => {
      const { storage, repository } = createTestContext({ items: createReturnItems(1) });
      storage.values.set('item:corrupt', json);
      expect(await repository.getData()).toMatchObject({
        items: [expect.anything()],
        corruptItemIds: ['corrupt'],
      });
    },
  );

  test('flags corrupt settings and uses the defaults', async () => {
    const storage = createFakeStorage(new Map([['settings', '[]']]));
    expect(await createRepository(storage).getData()).toMatchObject({
      settings: DEFAULT_SETTINGS,
      hasCorruptSettings: true,
    });
  });
});

describe('writing', () => {
  test('stores each item under its own key, with the format version', async () => {
    const storage = createFakeStorage();
    const items = createReturnItems(2);
    await createRepository(storage).runTransaction(({ commit }) => commit({ items }));
    expect([...storage.values.keys()]).toEqual([
      'formatVersion',
      ...items.map(({ id }) => `item:${id}`),
    ]);
  });

  test('leaves a corrupt record untouched', async () => {
    const storage = createFakeStorage(new Map([['item:corrupt', '{']]));
    await createRepository(storage).runTransaction(({ commit }) =>
      commit({ items: createReturnItems(1) }),
    );
    expect(storage.values.get('item:corrupt')).toBe('{');
  });

  test('runs no transaction after a failed read', async () => {
    const { storage, repository } = createTestContext();
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('read failed'));
    const task = jest.fn();
    await expect(repository.runTransaction(task)).rejects.toThrow('read failed');
    expect(task).not.toHaveBeenCalled();
  });

  test('keeps memory unchanged after a failed write', async () => {
    const { storage, repository } = createTestContext();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
    await expect(
      repository.runTransaction(({ commit }) => commit({ items: createReturnItems(1) })),
    ).rejects.toThrow('disk full');
    expect((await repository.getData()).items).toEqual([]);
  });

  test('refuses an item that it could not read back', async () => {
    const { repository } = createTestContext();
    const items = [createReturnItem({ title: '' })];
    await expect(repository.runTransaction(({ commit }) => commit({ items }))).rejects.toThrow(
      /title/,
    );
  });

  test('gives each transaction the result of the one before', async () => {
    const { repository } = createTestContext();
    const addItem = () =>
      repository.runTransaction(async ({ data, commit }) => {
        await commit({ items: createReturnItems(1) });
        return data.items.length;
      });
    expect(await Promise.all([addItem(), addItem(), addItem()])).toEqual([0, 1, 2]);
  });
});
