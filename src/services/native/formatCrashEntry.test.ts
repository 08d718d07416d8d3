import { formatCrashEntry } from './formatCrashEntry';

const HEADER = '2027-01-10T17:00:00.000Z v1.2.3 saveItem';
const FRAME = '    at save (address at /app/main.jsbundle:1:2345)';

const formatError = (error: unknown) => formatCrashEntry(error, 'saveItem', '1.2.3');

function createError(message: string, frames: string[]): Error {
  const stack = [`TypeError: ${message}`, ...frames].join('\n');
  return Object.assign(new TypeError(message), { stack });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T17:00:00Z') });
});

test('keeps the name and frame positions, without the message or files', () => {
  const error = createError('https://shop.example/kettle', [
    FRAME,
    '    at apply (native)',
    '    at anonymous (http://localhost:8081/index.bundle?dev=true:20:7)',
  ]);
  expect(formatError(error)).toBe(`${HEADER} TypeError\n  save@1:2345\n  anonymous@20:7`);
});

test('omits message lines that resemble frames', () => {
  const error = createError('Bought\n    at Walmart (today:10:30)', [FRAME]);
  expect(formatError(error)).toBe(`${HEADER} TypeError\n  save@1:2345`);
});

test('keeps at most 20 frames', () => {
  const error = createError('overflow', Array<string>(100).fill(FRAME));
  expect(formatError(error).split('\n')).toHaveLength(21);
});

test.each([
  [{ code: 'ENOENT', message: 'Kettle' }, 'ENOENT'],
  [{ name: 'Red kettle', code: 'shop.example' }, 'object'],
  ['https://shop.example/kettle', 'string'],
  [null, 'object'],
  [undefined, 'undefined'],
])('formats thrown value %j as %s', (error, expectedType) => {
  expect(formatError(error)).toBe(`${HEADER} ${expectedType}`);
});
