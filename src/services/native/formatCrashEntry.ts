const MAX_FRAME_COUNT = 20;
const IDENTIFIER_PATTERN = /^\w{1,64}$/;
/** Captures the function name, line and column. The file is dropped, because it can be a URL. */
const FRAME_PATTERN = /^\s+at ([\w$.<>?]{1,100}) \(.*:(\d+):(\d+)\)$/;

interface ErrorFields {
  name?: unknown;
  code?: unknown;
  message?: unknown;
  stack?: unknown;
}

/** Returns frames as `name@line:column`, which metro-symbolicate reads. */
function formatFrames({ message, stack }: ErrorFields): string[] {
  if (typeof stack !== 'string') return [];
  // A stack begins with the message, whose lines can resemble frames.
  const messageLineCount = typeof message === 'string' ? message.split('\n').length : 1;
  return stack
    .split('\n')
    .slice(messageLineCount)
    .filter((line) => FRAME_PATTERN.test(line))
    .slice(0, MAX_FRAME_COUNT)
    .map((line) => line.replace(FRAME_PATTERN, '  $1@$2:$3'));
}

/**
 * Formats the time, `appVersion`, `operation`, the error's name and code, and its stack frames.
 * The message is omitted, because it can hold a URL, a title or receipt text.
 */
export function formatCrashEntry(error: unknown, operation: string, appVersion: string): string {
  // Native modules on iOS can reject with a plain object instead of an `Error`.
  const fields: ErrorFields = typeof error === 'object' && error !== null ? error : {};
  const identifiers = [fields.name, fields.code].filter(
    (value) => typeof value === 'string' && IDENTIFIER_PATTERN.test(value),
  );
  const errorType = identifiers.join(' ') || typeof error;
  const header = `${new Date().toISOString()} v${appVersion} ${operation} ${errorType}`;
  return [header, ...formatFrames(fields)].join('\n');
}
