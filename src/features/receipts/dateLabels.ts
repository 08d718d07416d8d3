import { MONTH_NAME_SOURCE } from './monthNames';

// Every pattern applies to normalized text: lower case, no accents, single spaces.

function joinAlternatives(sources: readonly string[]): string {
  return `(?<![a-z])(?:${sources.join('|')})(?![a-z])`;
}

const DEADLINE_SOURCE = joinAlternatives([
  'exp(?:[il1]r[a-z]*)?',
  '(?<!not )valid(?:ity|e|o|a)?(?! (?:no|receipt|id|photo)\\b)(?: (?:to|till?|on))?',
  '(?<!drive[- ]?)(?:thru|through)',
  'until|before|deadline|ends|ending|no later than|up to|best by|good (?:to|till?)',
  '(?:return|exchange|refund|redeem|use|enter|complete|submit|claim|pay)[a-z]*(?: [a-z]+){0,3} by',
  '(?:last|final) (?:[a-z]+ )?(?:day|date)(?: (?:for|of|to)(?: [a-z/]+){1,3})?',
  '(?:return|exchange|refund|due|end|renewal)s? date|due (?:on|by)',
  'bis(?: zum)?|gultig|letzter [a-z]+|[a-z]*frist|ablauf[a-z]*',
  'jusqu.?au|avant le|date limite|valable|hasta(?: el)?|vence|caduca|entro(?: il)?|fino al',
  'geldig|uiterlijk|t/m',
]);

/** Announces a deadline: "expires", "return by", "gültig bis". */
export const DEADLINE_LABEL = new RegExp(DEADLINE_SOURCE);

const WEEKDAY_SOURCE = '(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6}';

/** A deadline label at the end of the text, whose date must follow. */
export const TRAILING_DEADLINE_LABEL = new RegExp(
  `${DEADLINE_SOURCE}(?:\\W{1,3}(?:on|at|date|the|${WEEKDAY_SOURCE})){0,3}\\W{0,4}$`,
);

const OTHER_SUBJECT_SOURCE = joinAlternatives([
  'return(?:s|ed|able)?|refunds?|exchanges?|policy|warranty|guarantee',
  'coupons?|vouchers?|offers?|promo(?:tions?)?|sweepstakes|survey|redeem[a-z]*|rebates?',
  'member(?:ship)? since|renew[a-z]*|birth(?:day)?|dob|born|as of|effective|starts|starting',
  'deliver(?:y|ed)|shipped|ship date|dispatched|picked up|collected|get it|arriv[a-z]+|between',
  'umtausch[a-z]*|ruckgabe[a-z]*|gutschein[a-z]*|garantie|retours?|devolucion(?:es)?',
]);

/** Names a subject that has dates of its own, such as a coupon, a warranty or a delivery. */
export const OTHER_SUBJECT = new RegExp(OTHER_SUBJECT_SOURCE);

/** A line that introduces such a subject, as opposed to a sentence about it: "return policy". */
export const OTHER_SUBJECT_HEADING = new RegExp(
  `^\\W*${OTHER_SUBJECT_SOURCE}(?: [a-z]+){0,2}\\W*$|${OTHER_SUBJECT_SOURCE}.*(?::|\\bon)$`,
);

/** A preposition that makes the next date a limit, even when the rest of its label is misread. */
export const TRAILING_PREPOSITION =
  /(?<!(?:served|helped|sold|issued|paid|bill|ship|sold to) )\b(?:by|from|after|since|to|till)\W{0,3}$/;

/** Names the next date as that of the purchase. */
export const TRAILING_PURCHASE_LABEL = new RegExp(
  `${joinAlternatives([
    '(?:purchase|order|sale|transaction|invoice|receipt) date',
    'date of (?:purchase|sale)|(?:purchased|ordered|order placed)(?: on)?',
    '(?:kauf|bestell|rechnungs)datum',
  ])}\\W{0,4}$`,
);

/** A "Date" field that starts its line. */
export const DATE_FIELD_LABEL = /(?:^|\n)(?:date|datum|fecha|data)(?:\W{1,3}time)?\W{0,4}$/;

const RANGE_CONNECTOR_SOURCE = '(?:[-~&]|to|and|thru|through|until|till?|bis|au|al|t/m)';

/** The whole text between the two dates of a range. */
export const RANGE_CONNECTOR = new RegExp(`^[\\s,]*${RANGE_CONNECTOR_SOURCE}\\s*$`);

/** The start of a range that omits its year: "10/17 -", "Oct 17 to". */
export const TRAILING_RANGE_START = new RegExp(
  `\\b(?:\\d\\d?/\\d\\d?|\\d\\d?\\.\\d\\d?\\.|(?:${MONTH_NAME_SOURCE})\\.? \\d\\d?|\\d\\d? (?:${MONTH_NAME_SOURCE}))\\s?${RANGE_CONNECTOR_SOURCE}\\s?$`,
);

/** A payment card's expiry with its value, which labels no later date: "exp 12/28", "exp **". */
export const CARD_EXPIRY =
  /\b(?:exp[a-z]{0,7}(?: date)?|gultig bis|valid thru)[.: ]{0,3}[\dx*]{2}\/?[\dx*]{2}(?![\d/]| ?-)/g;
