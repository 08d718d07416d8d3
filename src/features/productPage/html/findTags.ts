import { Parser } from 'htmlparser2';

import type { Markup } from './joinSegments';
import { type Attributes, type HtmlElement, parseElement } from './parseFragment';

export interface StartTag {
  /** The index of "<" in the searched markup. */
  index: number;
  attributes: Attributes;
}

const MAX_TAG_LENGTH = 10_000;
const MAX_ELEMENT_LENGTH = 6_000;

function findMarkerTagIndexes(markup: Markup, marker: string, maxCount: number): number[] {
  const indexes: number[] = [];
  let markerIndex = markup.indexOf(marker);
  while (markerIndex >= 0) {
    const tagIndex = markup.lastIndexOf('<', markerIndex);
    if (tagIndex >= 0) indexes.push(tagIndex);
    // Resuming at the next tag keeps the backward searches from overlapping.
    const nextTagIndex = markup.indexOf('<', markerIndex + 1);
    if (indexes.length >= maxCount || nextTagIndex < 0) break;
    markerIndex = markup.indexOf(marker, nextTagIndex);
  }
  return indexes;
}

/**
 * Returns the indexes of the first `maxCount` tags whose source contains a marker. `markers` are
 * alternative spellings, of which the first that occurs is used.
 */
export function findTagIndexes(
  markup: Markup,
  markers: readonly string[],
  maxCount: number,
): number[] {
  for (const marker of markers) {
    const indexes = findMarkerTagIndexes(markup, marker, maxCount);
    if (indexes.length > 0) return indexes;
  }
  return [];
}

/** Returns the attributes of the start tag at `index`; none when it exceeds `maxLength`. */
export function parseAttributes(
  markup: Markup,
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

export function findTags(markup: Markup, markers: readonly string[], maxCount: number): StartTag[] {
  return findTagIndexes(markup, markers, maxCount).map((index) => ({
    index,
    attributes: parseAttributes(markup, index),
  }));
}

/** Returns the first element whose start tag contains one of `markers`. */
export function findElement(markup: Markup, markers: readonly string[]): HtmlElement | null {
  const [index] = findTagIndexes(markup, markers, 1);
  return index === undefined ? null : parseElement(markup, index, MAX_ELEMENT_LENGTH);
}
