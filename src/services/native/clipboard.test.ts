import { createClipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ getString: async () => 'copied text' }));

test('readText returns the clipboard string', async () => {
  expect(await createClipboard().readText()).toBe('copied text');
});
