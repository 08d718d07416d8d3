import { createFakeCrashReporter } from '../../../test/fakes/fakeDevice';
import { installGlobalErrorHandler } from './globalErrorHandler';

const error = new Error('uncaught');
const previousHandler = jest.fn();
let crashReporter = createFakeCrashReporter();

const reportError = (isFatal: boolean) => ErrorUtils.getGlobalHandler()(error, isFatal);

beforeEach(() => {
  jest.useFakeTimers();
  previousHandler.mockClear();
  ErrorUtils.setGlobalHandler(previousHandler);
  crashReporter = createFakeCrashReporter();
  installGlobalErrorHandler(crashReporter);
});

test.each([
  [true, 'fatalError'],
  [false, 'uncaughtError'],
])('records an error with isFatal %s as %s', (isFatal, operation) => {
  reportError(isFatal);
  expect(crashReporter.events).toEqual([{ error, operation }]);
});

test('passes a non-fatal error on synchronously', () => {
  reportError(false);
  expect(previousHandler.mock.calls).toEqual([[error, false]]);
});

test.each([
  ['after the log is written', 200, 200],
  ['at the timeout when the write stalls', 60_000, 1_000],
])('passes a fatal error on %s', async (_case, writeDurationMs, expectedDelayMs) => {
  crashReporter.readLog = () => new Promise((resolve) => setTimeout(resolve, writeDurationMs, ''));
  reportError(true);
  await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
  expect(previousHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(previousHandler.mock.calls).toEqual([[error, true]]);
});
