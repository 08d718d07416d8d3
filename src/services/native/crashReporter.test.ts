import RNFS from 'react-native-fs';

import { mockDirectories, resetMockFileSystem } from './__mocks__/react-native-fs';
import { createCrashReporter } from './crashReporter';

const error = { code: 'ENOENT' };
const createReporter = () => createCrashReporter('1.0.0');

/** Records one error in a new reporter, as a new process would, and resolves the log. */
function recordAfterRestart(operation: string): Promise<string> {
  const reporter = createReporter();
  reporter.recordError(error, operation);
  return reporter.readLog();
}

beforeEach(resetMockFileSystem);

test('readLog returns an empty string when nothing is recorded', async () => {
  expect(await createReporter().readLog()).toBe('');
});

test('keeps entries across a restart', async () => {
  await recordAfterRestart('first');
  expect(await recordAfterRestart('second')).toMatch(/ first ENOENT\n\n.* second ENOENT$/);
});

test('excludes the log from backup', async () => {
  await recordAfterRestart('saveItem');
  expect(mockDirectories.get('/app/Documents/diagnostics')).toBe(true);
});

test('keeps only the latest 50 entries', async () => {
  const reporter = createReporter();
  for (let index = 0; index < 60; index += 1) reporter.recordError(error, `operation${index}`);
  const entries = (await reporter.readLog()).split('\n\n');
  expect(entries).toHaveLength(50);
  expect(entries[0]).toContain('operation10');
});

test('disabling deletes the log, including a pending entry', async () => {
  const reporter = createReporter();
  reporter.recordError(error, 'saveItem');
  await reporter.setEnabled(false);
  expect(await reporter.readLog()).toBe('');
});

test('stays disabled after a restart', async () => {
  await createReporter().setEnabled(false);
  expect(await recordAfterRestart('saveItem')).toBe('');
});

test('records again after it is enabled', async () => {
  await createReporter().setEnabled(false);
  await createReporter().setEnabled(true);
  expect(await recordAfterRestart('saveItem')).toContain('saveItem');
});

test('readLog reports a failed write and its entry', async () => {
  jest.spyOn(RNFS, 'writeFile').mockRejectedValueOnce({ code: 'ENOSPC' });
  const log = await recordAfterRestart('saveItem');
  expect(log).toMatch(/ saveItem ENOENT\n\n.* writeCrashLog ENOSPC$/);
});
