import { DEFAULT_SETTINGS, type Settings } from '@/features/storage/settingsSchema';

import { createReturnItem, createReturnItems } from '../../../test/helpers/createReturnItem';
import { buildNotificationPlan } from './buildNotificationPlan';

type Items = ReturnType<typeof createReturnItems>;

const SUMMARY_ONLY = { remindersEnabled: false, dailySummaryEnabled: true };

function buildPlan(
  items: Items,
  {
    now = '2027-01-10T12:00:00Z',
    timeZone = 'UTC',
    ...settings
  }: Partial<Settings> & { now?: string; timeZone?: string } = {},
) {
  return buildNotificationPlan({
    items,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    now: new Date(now),
    timeZone,
  });
}

const listDates = (plan: ReturnType<typeof buildPlan>) => plan.map(({ localDate }) => localDate);
const createDailyItems = (count: number) =>
  Array.from({ length: count }, (_, index) => createReturnItem({ daysLeft: index + 2 }));

describe('reminders', () => {
  test('name the item, store, price and deadline', () => {
    const item = createReturnItem({ title: 'Kettle' });
    expect(buildPlan([item])[0]).toMatchObject({
      id: `return:${item.id}:2027-01-13`,
      title: '7 days left to return Kettle',
      body: 'Sample Shop · $20.00 · Return by Wed, Jan 20',
    });
  });

  test.each([
    ['08:59:59', ['2027-01-10', '2027-01-12']],
    ['09:00:00', ['2027-01-12']],
  ])('at %s fall on %j', (time, expected) => {
    expect(
      listDates(buildPlan([createReturnItem({ daysLeft: 3 })], { now: `2027-01-10T${time}Z` })),
    ).toEqual(expected);
  });

  test('skip done and missed items', () => {
    expect(
      buildPlan([createReturnItem({ status: 'done' }), createReturnItem({ daysLeft: -1 })]),
    ).toEqual([]);
  });

  test('include the last day for an item edited after its last reminder', () => {
    const item = createReturnItem({
      title: 'Kettle',
      daysLeft: 1,
      updatedAt: '2027-01-10T11:00:00Z',
    });
    expect(buildPlan([item])).toMatchObject([
      { localDate: '2027-01-11', title: 'Last day to return Kettle' },
    ]);
  });

  test('omit the last day for an item that had its last reminder', () => {
    expect(
      buildPlan([createReturnItem({ daysLeft: 1, updatedAt: '2027-01-10T08:00:00Z' })]),
    ).toEqual([]);
  });

  test('omit the last day after its 9:00', () => {
    expect(
      buildPlan([createReturnItem({ daysLeft: 0, updatedAt: '2027-01-10T11:00:00Z' })]),
    ).toEqual([]);
  });

  test.each([
    ['America/New_York', '2027-02-15', ['2027-03-10T14', '2027-03-14T13', '2027-03-16T13']],
    ['Europe/Berlin', '2027-10-04', ['2027-10-27T07', '2027-10-31T08', '2027-11-02T08']],
    ['Pacific/Kiritimati', '2026-12-21', ['2027-01-12T19', '2027-01-16T19', '2027-01-18T19']],
    ['Pacific/Pago_Pago', '2026-12-21', ['2027-01-13T20', '2027-01-17T20', '2027-01-19T20']],
  ])('fire at 9:00 local time in %s', (timeZone, purchaseDate, expectedHours) => {
    const plan = buildPlan([createReturnItem({ purchaseDate })], { timeZone });
    expect(plan.map(({ date }) => date.toISOString())).toEqual(
      expectedHours.map((hour) => `${hour}:00:00.000Z`),
    );
  });
});

describe('summaries', () => {
  test('count the items due on their own date', () => {
    const plan = buildPlan(
      [createReturnItem({ daysLeft: 2 }), createReturnItem({ daysLeft: 5 })],
      SUMMARY_ONLY,
    );
    expect(plan.map(({ localDate, title }) => `${localDate} ${title}`)).toEqual([
      '2027-01-11 1 return due within 3 days',
      '2027-01-12 2 returns due within 3 days',
      '2027-01-13 1 return due within 3 days',
      '2027-01-14 1 return due within 3 days',
      '2027-01-15 1 return due within 3 days',
    ]);
  });

  test('cover later mornings while capacity remains', () => {
    expect(listDates(buildPlan([createReturnItem({ daysLeft: 20 })], SUMMARY_ONLY))).toEqual([
      '2027-01-27',
      '2027-01-28',
      '2027-01-29',
      '2027-01-30',
    ]);
  });

  test('keep only the next 7 mornings when reminders fill the capacity', () => {
    const plan = buildPlan(createDailyItems(100), { dailySummaryEnabled: true });
    expect(plan).toHaveLength(48);
    expect(plan.filter(({ kind }) => kind === 'summary')).toHaveLength(7);
  });
});

describe('capacity', () => {
  test('keeps 48 reminders separate', () => {
    expect(buildPlan(createReturnItems(16))).toHaveLength(48);
  });

  test('merges each morning above 48 reminders', () => {
    expect(buildPlan(createReturnItems(17)).map(({ title }) => title)).toEqual(
      Array(3).fill('17 return deadlines coming up'),
    );
  });

  test('keeps the earliest 48 mornings', () => {
    const dates = listDates(buildPlan(createDailyItems(100)));
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([48, '2027-01-11', '2027-02-27']);
  });

  test('asks to open the app in the last notification only', () => {
    const plan = buildPlan(createDailyItems(100));
    expect(plan.filter(({ body }) => body.includes('Open Keepby'))).toEqual([plan.at(-1)]);
  });
});
