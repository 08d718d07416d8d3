/** A link as it is written in a text. */
export interface LinkMatch {
  text: string;
  index: number;
}

const MAX_SCANNED_LENGTH = 20_000;
/** A run of characters without whitespace, quotation marks or full-width punctuation. */
const TOKEN_PATTERN = /[^\s<>"“”«»\u200b-\u200f\u2060\u3001-\u3011，！？；：（）]+/g;
const SCHEME_PATTERN = /https?:\/\//i;
const SCHEMELESS_PATTERN =
  /^([^\p{L}\p{N}@/\\.]*|\p{L}+:(?=www\.))((?:[\p{L}\p{N}][\p{L}\p{N}-]*\.)+([a-z]{2,}))(?::\d+)?([/?#].*)?$/iu;
const COMMON_SUFFIX_PATTERN = /\.(?:com|net|org|(?:co|com)\.[a-z]{2})$/i;
/** Quantities in product names that have the form of a link: "16.9fl.oz/500ml". */
const UNIT_SUFFIX_PATTERN = /\.(?:oz|lbs?|ft|ml|mm|cm|kg|pcs?|ct)$/i;
const TRAILING_PUNCTUATION = ".,;:!?'’*…";
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

/** Cuts `text` at a closing bracket that it did not open, then drops sentence punctuation. */
function trimLinkEnd(text: string): string {
  const openBrackets: string[] = [];
  let end = 0;
  for (; end < text.length; end += 1) {
    const character = text.charAt(end);
    const openingBracket = OPENING_BRACKETS[character];
    if ('([{'.includes(character)) openBrackets.push(character);
    if (openingBracket && openBrackets.pop() !== openingBracket) break;
  }
  while (end > 0 && TRAILING_PUNCTUATION.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

/** `isExplicit` is false for a bare or unusual domain, which is often a word in a sentence. */
type LinkCandidate = LinkMatch & { isExplicit: boolean };

function matchSchemelessLink(token: string, isOnlyToken: boolean): LinkCandidate | null {
  const index = Math.max(0, token.search(/[^([{'‘*]/));
  const trimmedToken = trimLinkEnd(token.slice(index));
  const match = SCHEMELESS_PATTERN.exec(trimmedToken);
  if (!match) return null;

  const [, prefix = '', hostname = '', topLevelDomain = '', path = ''] = match;
  const hasWww = /^www\./i.test(hostname);
  const hasCommonSuffix = COMMON_SUFFIX_PATTERN.test(hostname);
  // "J.Crew" and "scarf.Nice" are words; a top-level domain is not written in title case.
  const isTitleCase = /^[A-Z][a-z]/.test(topLevelDomain);
  const isLink = hasWww || hasCommonSuffix || (!isTitleCase && (path !== '' || isOnlyToken));
  if (!isLink || UNIT_SUFFIX_PATTERN.test(hostname)) return null;
  return {
    text: trimmedToken.slice(prefix.length),
    index: index + prefix.length,
    isExplicit: hasWww || (path !== '' && (hasCommonSuffix || topLevelDomain.length === 2)),
  };
}

function matchLink(token: string, isOnlyToken: boolean): LinkCandidate | null {
  const index = token.search(SCHEME_PATTERN);
  // A scheme after "?" or "/" can belong to the query of a link that has none.
  const schemelessLink = index === 0 ? null : matchSchemelessLink(token, isOnlyToken);
  if (schemelessLink || index < 0) return schemelessLink;
  return { text: trimLinkEnd(token.slice(index)), index, isExplicit: true };
}

/** Returns the first link in `text`. A bare domain counts only when there is no other link. */
export function findLink(text: string): LinkMatch | null {
  const tokens = [...text.slice(0, MAX_SCANNED_LENGTH).matchAll(TOKEN_PATTERN)];
  const candidates = tokens.flatMap((token) => {
    const candidate = matchLink(token[0], tokens.length === 1);
    return candidate ? [{ ...candidate, index: token.index + candidate.index }] : [];
  });
  return candidates.find(({ isExplicit }) => isExplicit) ?? candidates[0] ?? null;
}
