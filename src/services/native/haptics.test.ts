import HapticFeedback from 'react-native-haptic-feedback';

import { createHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('playLightImpact triggers impactLight', () => {
  createHaptics().playLightImpact();
  expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactLight');
});
