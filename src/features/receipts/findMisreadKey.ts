/** Characters that recognition confuses with each other in thermal print. */
const SIMILAR_CHARACTER_GROUPS = ['aeo0', 'hmn', 'uv', 'il1', 's5', 'b8'];

// Shorter names have real neighbors: "Game Shop" is one character from "GameStop".
const MIN_LENGTH_FOR_SIMILAR_CHARACTERS = 7;
const MIN_LENGTH_FOR_ANY_CHARACTER = 12;
const MAX_SIMILAR_CHARACTER_COUNT = 2;
const MAX_NAME_WORD_COUNT = 4;

function areSimilar(first: string, second: string): boolean {
  return SIMILAR_CHARACTER_GROUPS.some((group) => group.includes(first) && group.includes(second));
}

function isMisreadingOf(text: string, key: string): boolean {
  if (text.length !== key.length || key.length < MIN_LENGTH_FOR_SIMILAR_CHARACTERS) return false;
  const differences = key
    .split('')
    .map((expected, index) => ({ expected, actual: text.charAt(index) }))
    .filter(({ expected, actual }) => expected !== actual);
  if (differences.length === 1 && key.length >= MIN_LENGTH_FOR_ANY_CHARACTER) return true;
  return (
    differences.length > 0 &&
    differences.length <= MAX_SIMILAR_CHARACTER_COUNT &&
    differences.every(({ expected, actual }) => areSimilar(expected, actual))
  );
}

/** Returns the one of `keys` that the leading `words` spell with misread characters. */
export function findMisreadKey(
  words: readonly string[],
  keys: readonly string[],
): string | undefined {
  const texts = words
    .slice(0, MAX_NAME_WORD_COUNT)
    .map((_, index) => words.slice(0, index + 1).join(''));
  return keys.find((key) => texts.some((text) => isMisreadingOf(text, key)));
}
