import NativeClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '@/services/device';

export function createClipboard(): Clipboard {
  return { readText: () => NativeClipboard.getString() };
}
