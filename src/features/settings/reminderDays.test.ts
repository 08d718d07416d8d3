import { addReminderDay } from './reminderDays';

test('inserts a day in descending order', () => {
  expect(addReminderDay([7, 1], ' 3 ')).toEqual({ value: [7, 3, 1] });
});

test.each(['0', '61', '2.5', 'two', ''])('refuses %j', (text) => {
  expect(addReminderDay([7], text).error).toBe('Enter a whole number from 1 to 60');
});

test('refuses a duplicate', () => {
  expect(addReminderDay([7], '7').error).toBe('You already have that reminder');
});

test('refuses a sixth day', () => {
  expect(addReminderDay([5, 4, 3, 2, 1], '60').error).toMatch(/up to 5/);
});
