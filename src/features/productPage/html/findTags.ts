import { Parser } from 'htmlparser2';

import { type Attributes, type HtmlElement, parseElement } from './parseFragment';

export interface StartTag {
  /** The index of "<" in the searched markup. */
  index: number;
  attributes: Attributes;
}

const MAX_TAG_LENGTH = 10_000;
const MAX_ELEMENT_LENGTH = 6_000;

/** Returns the indexes of the first `maxCount` tags whose source contains one of `markers`. */
export function findTagIndexes(
  markup: string,
  markers: readonly string[],
  maxCount: number,
): number[] {
  const indexes = new Set<number>();
  for (const marker of markers) {
    let markerIndex = markup.indexOf(marker);
    for (let count = 0; markerIndex >= 0 && count < maxCount; count += 1) {
      const tagIndex = markup.lastIndexOf('<', markerIndex);
      if (tagIndex >= 0) indexes.add(tagIndex);
      // Resuming at the next tag keeps the backward searches from overlapping.
      const nextTagIndex = markup.indexOf('<', markerIndex + 1);
      markerIndex = nextTagIndex < 0 ? -1 : markup.indexOf(marker, nextTagIndex);
    }
  }
  return [...indexes].sort((first, second) => first - second).slice(0, maxCount);
}

/** Returns the attributes of the start tag at `index`; none when it exceeds `maxLength`. */
export function parseAttributes(
  markup: string,
  index: number,
  maxLength: number = MAX_TAG_LENGTH,
): Attributes {
  let tagAttributes: Attributes = {};
  const parser: Parser = new Parser({
    onopentag(_name, attributes) {
      tagAttributes = attributes;
      parser.pause();
    },
  });
  parser.write(markup.slice(index, index + maxLength));
  return tagAttributes;
}

export function findTags(markup: string, markers: readonly string[], maxCount: number): StartTag[] {
  return findTagIndexes(markup, markers, maxCount).map((index) => ({
    index,
    attributes: parseAttributes(markup, index),
  }));
}

/** Returns the first element whose start tag contains one of `markers`. */
export function findElement(markup: string, markers: readonly string[]): HtmlElement | null {
  const [index] = findTagIndexes(markup, markers, 1);
  return index === undefined ? null : parseElement(markup, index, MAX_ELEMENT_LENGTH);
}
