import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { createLifecycle } from './lifecycle';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

const addEventListener = jest.mocked(AppState.addEventListener);

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('state %s calls the resume listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  createLifecycle().addResumeListener(listener);
  addEventListener.mock.lastCall![1](state);
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('unsubscribing removes the AppState subscription', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  createLifecycle().addResumeListener(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});

test('hideLaunchScreen fades the launch screen out', async () => {
  await createLifecycle().hideLaunchScreen();
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
