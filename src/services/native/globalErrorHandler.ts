import type { CrashReporter } from '@/services/device';

import { awaitWithTimeout } from './awaitWithTimeout';

const LOG_WRITE_TIMEOUT_MS = 1_000;

/** Records each uncaught error, then passes it to the handler that was installed before. */
export function installGlobalErrorHandler(crashReporter: CrashReporter): void {
  const previousHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    crashReporter.recordError(error, isFatal ? 'fatalError' : 'uncaughtError');
    const callPreviousHandler = (): void => previousHandler(error, isFatal);
    if (!isFatal) return callPreviousHandler();

    // The previous handler ends the process. `readLog` settles once the entry has been written.
    awaitWithTimeout(crashReporter.readLog(), LOG_WRITE_TIMEOUT_MS).then(
      callPreviousHandler,
      callPreviousHandler,
    );
  });
}
