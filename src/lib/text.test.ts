import { truncateText } from './text';

test('truncateText keeps a surrogate pair whole', () => {
  expect(truncateText('a🎁🎁', 2)).toBe('a🎁');
});
