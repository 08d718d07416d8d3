import Share from 'react-native-share';

import { createShareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares a file URL with its type, and accepts cancellation', async () => {
  await createShareSheet().shareFile({ root: 'cache', path: 'temporary/a.csv' }, 'text/csv');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///app/Caches/temporary/a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('rejects a file outside the cache root', async () => {
  await expect(
    createShareSheet().shareFile({ root: 'documents', path: 'a.csv' }, 'text/csv'),
  ).rejects.toThrow('file.root must be cache, received documents');
});
