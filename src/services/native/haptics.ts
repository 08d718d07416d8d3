import HapticFeedback from 'react-native-haptic-feedback';

import type { Haptics } from '@/services/device';

export function createHaptics(): Haptics {
  return { playLightImpact: () => HapticFeedback.trigger('impactLight') };
}
