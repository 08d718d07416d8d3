import backup from '../../../test/fixtures/backup-format-1.json';
import { describeImportError } from './importMessages';
import { parseBackup } from './parseBackup';

const BACKUP_TEXT = JSON.stringify(backup, null, 2);

function replaceSecondItem(fields: object) {
  return JSON.stringify({ ...backup, items: [backup.items[0], { ...backup.items[1], ...fields }] });
}

function describeRefusal(text: string) {
  try {
    parseBackup(text);
  } catch (error) {
    const { title, message } = describeImportError(error as Error);
    return `${title}. ${message}`;
  }
  return 'accepted';
}

test.each([
  ['as exported', BACKUP_TEXT],
  ['with a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
  ['with CRLF line ends', `${BACKUP_TEXT.replaceAll('\n', '\r\n')}\r\n`],
  [
    'with unknown keys',
    JSON.stringify({
      ...backup,
      note: 1,
      items: backup.items.map((item) => ({ ...item, color: 'red' })),
    }),
  ],
])('opens a format-1 backup %s', (_description, text) => {
  expect(parseBackup(text)).toEqual(backup);
});

test.each(['2030-01-01', 'soon', undefined])('recomputes the deadline %s', (deadline) => {
  expect(parseBackup(replaceSecondItem({ deadline })).items[1]!.deadline).toBe('2027-02-26');
});

test.each([
  ['an empty file', ' \n', /is empty/],
  ['a truncated file', BACKUP_TEXT.slice(0, -20), /is damaged/],
  ['a CSV file', 'title,store', /isn’t a Keepby backup/],
  ['other JSON', '{"name":"package"}', /isn’t a Keepby backup/],
  ['an unknown version', '{"formatVersion":2}', /uses format 2/],
  ['a quoted version', JSON.stringify({ ...backup, formatVersion: '1' }), /format number/],
  ['UTF-16', Buffer.from('{}', 'utf16le').toString(), /save it again as UTF-8/],
  ['an oversized file', ' '.repeat(20 * 1024 * 1024 + 1), /up to 20 MB/],
  ['missing items', JSON.stringify({ ...backup, items: undefined }), /list of returns/],
  [
    'invalid settings',
    JSON.stringify({ ...backup, settings: { ...backup.settings, reminderDays: [1, 1] } }),
    /settings/,
  ],
])('names the cause for %s', (_description, text, expected) => {
  expect(describeRefusal(text)).toMatch(expected);
});

test.each([
  [{ id: '../images' }, 'ID'],
  [{ title: '' }, 'item name'],
  [{ title: 'a'.repeat(201) }, 'item name'],
  [{ url: 'javascript:alert(1)' }, 'link'],
  [{ price: -1 }, 'price'],
  [{ price: '12' }, 'price'],
  [{ currency: 'euro' }, 'currency'],
  [{ purchaseDate: '2027-02-30' }, 'purchase date'],
  [{ windowDays: 366 }, 'return window'],
  [{ status: 'lost' }, 'status'],
  [{ updatedAt: 'yesterday' }, 'edit time'],
])('names the return and the field for %j', (fields, expectedName) => {
  expect(describeRefusal(replaceSecondItem(fields))).toContain(
    `Return 2 in this backup has a missing or invalid ${expectedName}.`,
  );
});
