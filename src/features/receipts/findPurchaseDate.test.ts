import { findPurchaseDate } from './findPurchaseDate';

const TODAY = '2027-01-10';

function findDate(text: string, region = 'US'): string | null {
  return findPurchaseDate(text, TODAY, region);
}

describe('date formats', () => {
  it.each([
    '2026-11-09',
    '2026/11/9',
    '2026-11-09T14:24:47',
    '2026-Nov-09',
    '11/9/26',
    '11-09-2026',
    'November 9th, 2026',
    "Nov. 9 '26",
    'Monday, 9 November, 2026',
    '09-NOV-26',
    '9 de noviembre de 2026',
    'Reg 19- 11/09/2026',
    '001-2026/11/09 13:34',
    'Lane 4 Nov 09, 2026',
  ])('reads %j', (text) => {
    expect(findDate(text)).toBe('2026-11-09');
  });

  it.each([
    ['spaces after separators', '11. 09. 2026'],
    ['a comma for a period', '11.09,2026'],
    ['a lost period', '11 09.2026 14:17'],
    ['a zero in the month name', '9N0V2026'],
    ['letters for digits', '1l/O9/2O26'],
    ['a slashed zero read as 8', '11/89/2026'],
    ['a time joined to a short year', '11/09/2609:46:31'],
    ['a time joined to a full year', '11/09/202609:46'],
  ])('reads a date with %s', (_, text) => {
    expect(findDate(text)).toBe('2026-11-09');
  });

  it('reads an accented month name', () => {
    expect(findDate('5. März 2026', 'DE')).toBe('2026-03-05');
  });

  it.each([
    '1-01-5-01-000199',
    '0203-2023-07-24-21-0002',
    'SP3-01-14',
    'V2.8.20',
    '192.168.1.10',
    '555-10-2026',
    '2 1.12 20.00',
    'Dec 5 10:30',
    "11/09/20'6",
    '02/30/2026',
    '12/31/1999',
  ])('finds no date in %j', (text) => {
    expect(findDate(text)).toBeNull();
  });
});

describe('day and month order', () => {
  it('reads the day first in the US when the first field is no month', () => {
    expect(findDate('25/12/2026', 'US')).toBe('2026-12-25');
  });

  it('reads the month first in Britain when the second field is no month', () => {
    expect(findDate('12/25/2026', 'GB')).toBe('2026-12-25');
  });

  it('does not swap the fields of a future date', () => {
    expect(findDate('02/01/2027', 'US')).toBeNull();
  });
});

describe('selection', () => {
  it('accepts today', () => {
    expect(findDate('01/10/2027')).toBe(TODAY);
  });

  it('discards tomorrow', () => {
    expect(findDate('01/11/2027')).toBeNull();
  });

  it('keeps a past date beside a future date', () => {
    expect(findDate('03/01/2027 10:00\n12/01/2026')).toBe('2026-12-01');
  });

  it('prefers the most recent date', () => {
    expect(findDate('11/01/2026\n12/01/2026\n10/01/2026')).toBe('2026-12-01');
  });

  it.each(['11/01/2026 09:46', '9:46 AM 11/01/2026', '11/01/2026\nTime: 09:46'])(
    'prefers %j to a more recent date without a time',
    (timestamp) => {
      expect(findDate(`${timestamp}\nThank you\n12/01/2026`)).toBe('2026-11-01');
    },
  );

  it.each(['Ask about our return service\n12/01/2026', '12/01/2026\nReturn by'])(
    'prefers an unlabelled date to %j',
    (text) => {
      expect(findDate(`11/01/2026\nThank you\n${text}`)).toBe('2026-11-01');
    },
  );
});

describe('labels', () => {
  it.each([
    'EXPIRES 12/16/26',
    'EXP1RES 12/16/26',
    'Exp. 12/16/26',
    'Return by: 12/16/26',
    'RETURH BY 12/16/26',
    'Return date 12/16/26',
    'Last date of refund: 2026-12-16',
    'Return window closed on Dec 16, 2026',
    'Coupon 12/16/26',
    'Offer ends 12/16/26 8:00 PM',
    '12/16/26 is the last day to return',
    'Delivered December 16, 2026',
    'Member since 12/16/26',
    'Letzter Umtauschtag 16.12.2026',
    "Échange jusqu'au 16/12/2026",
  ])('ignores the labelled date in %j', (text) => {
    expect(findDate(text)).toBeNull();
  });

  it.each([
    'RETURN BY\n12/16/26',
    'Return by\nDate: 12/16/26',
    'Return policy\n12/16/26',
    'Returns are accepted with a receipt on:\n12/16/26',
    'Coupon valid through\nWednesday, December 16, 2026 8:00 PM',
    'Expires at 11:59 PM on\n12/16/26',
    'Last day for returns\n12/16/26 9:00 PM',
    'Return before December\n16, 2026',
    'Policy expires on\nA 1 90 12/16/26\nB 2 30 10/17/26',
  ])('ignores a date whose label is above it in %j', (text) => {
    expect(findDate(text)).toBeNull();
  });

  it.each([
    '10/17/26-12/16/26',
    '10-17-26 – 12-16-26',
    '10/17 - 12/16/26',
    'Oct 17, 2026 to\nDec 16, 2026',
    '10/17/26 9:00 AM - 12/16/26 9:00 PM',
  ])('ignores the range %j', (text) => {
    expect(findDate(text)).toBeNull();
  });

  it.each([
    '11/01/26 EXPIRES 12/16/26',
    '11/01/26\nRETURN BY\n12/16/26',
    'Return by 12/16/26\n11/01/26',
    'Return by\n12/16/26\n11/01/26 09:46',
    'Receipt valid for 90 days\nDate: 11/01/26',
    'No refunds\n11/01/26',
    'Returns within 30 days\n11/01/26',
    'RETURN VALUE 1.99\n11/01/26 09:46',
    'DRIVE THRU 11/01/26 09:46',
    'VISA EXP 12/28 11/01/26 09:46',
    'Open until 21:00\n11/01/26 09:46',
    'Order placed November 1, 2026\nShipped on November 3, 2026',
  ])('keeps the purchase date in %j', (text) => {
    expect(findDate(text)).toBe('2026-11-01');
  });
});

it.each(['26/12/21 14:22', '21/12/26 14:22'])(
  'reads %s in Canada as the most recent past date',
  (text) => {
    expect(findDate(text, 'CA')).toBe('2026-12-21');
  },
);

it.each(['Picked up', 'Dispatched', 'Get it', 'Collected'])(
  'ignores a later date labelled %j',
  (label) => {
    expect(findDate(`Order Date: Dec 3, 2026\n${label} Dec 9, 2026`)).toBe('2026-12-03');
  },
);
