/** English, German, French, Spanish, Italian and Dutch, in lower case and without accents. */
const MONTH_NAMES = [
  'january jan januar janner janvier janv enero ene gennaio januari',
  'february feb februar fevrier fevr fev febrero febbraio februari',
  'march mar marz mrz mars marzo maart mrt',
  'april apr avril avr abril abr aprile',
  'may mai mayo maggio mei',
  'june jun juni juin junio giugno',
  'july jul juli juillet juil julio luglio',
  'august aug aout agosto augustus',
  'september sept sep septembre septiembre settembre',
  'october oct oktober okt octobre octubre ottobre',
  'november nov novembre noviembre',
  'december dec dezember dez decembre diciembre dic dicembre',
].map((names) => names.split(' '));

/** A regular expression source for any month name, with or without "o" misread as "0". */
export const MONTH_NAME_SOURCE = MONTH_NAMES.flat().join('|').replace(/o/g, '[o0]');

/** Returns 1 to 12 for a name that `MONTH_NAME_SOURCE` matches. */
export function getMonthNumber(monthName: string): number {
  const repairedName = monthName.replace(/0/g, 'o');
  return MONTH_NAMES.findIndex((names) => names.includes(repairedName)) + 1;
}
