/** Truncates by code point, because the native UTF-8 encoder throws on a lone surrogate. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Makes the last space non-breaking, so that a date such as "Jan 20" wraps as a whole. */
export function joinLastWord(text: string): string {
  return text.replace(/ (?=\S+$)/, '\u00a0');
}

/** Formats a count with its English noun: "1 day", "2 days". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins English list entries: "7, 3 and 1". */
export function formatList(entries: readonly (string | number)[]): string {
  if (entries.length < 2) return entries.join('');
  return `${entries.slice(0, -1).join(', ')} and ${entries.at(-1)}`;
}

/** Orders by UTF-16 code unit, which is chronological for ISO dates and UTC timestamps. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Counts the characters of `newText` outside the start and the end that it shares with `oldText`. */
export function countInsertedCharacters(oldText: string, newText: string): number {
  const maxSharedCount = Math.min(oldText.length, newText.length);
  let prefixCount = 0;
  while (prefixCount < maxSharedCount && oldText[prefixCount] === newText[prefixCount])
    prefixCount += 1;
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < maxSharedCount &&
    oldText.at(-1 - suffixCount) === newText.at(-1 - suffixCount)
  ) {
    suffixCount += 1;
  }
  return newText.length - prefixCount - suffixCount;
}
