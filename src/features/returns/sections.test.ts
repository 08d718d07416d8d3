import { createReturnItem, TODAY } from '../../../test/helpers/createReturnItem';
import { buildDoneSections, buildOpenSections } from './sections';

test.each([
  [-1, 'missed'],
  [0, 'urgent'],
  [3, 'urgent'],
  [4, 'later'],
])('an item with %i days left is %s', (daysLeft, group) => {
  expect(buildOpenSections([createReturnItem({ daysLeft })], TODAY)).toMatchObject([{ group }]);
});

test('orders Urgent and Later by deadline, then Missed most recent first', () => {
  const items = [-9, 20, 3, -1, 5, 0].map((daysLeft) =>
    createReturnItem({ daysLeft, title: String(daysLeft) }),
  );
  const titles = buildOpenSections(items, TODAY).map((section) =>
    section.items.map(({ title }) => title),
  );
  expect(titles).toEqual([
    ['0', '3'],
    ['5', '20'],
    ['-1', '-9'],
  ]);
});

test('orders equal deadlines by createdAt as instants', () => {
  const later = createReturnItem({ createdAt: '2026-12-01T10:00:00Z' });
  const earlier = createReturnItem({ createdAt: '2026-12-01T11:00:00+02:00' });
  expect(buildOpenSections([later, earlier], TODAY)[0]!.items).toEqual([earlier, later]);
});

test('lists only done items, most recently completed first', () => {
  const older = createReturnItem({ status: 'done', doneAt: '2027-01-01T00:00:00Z' });
  const newer = createReturnItem({ status: 'done', doneAt: '2027-01-05T00:00:00Z' });
  expect(buildDoneSections([older, createReturnItem(), newer])[0]!.items).toEqual([newer, older]);
});
