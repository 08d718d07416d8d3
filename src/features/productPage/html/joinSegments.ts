/** The string methods that locate and cut out fragments. A string implements them too. */
export interface Markup {
  indexOf(text: string, fromIndex?: number): number;
  lastIndexOf(text: string, fromIndex: number): number;
  slice(startIndex: number, endIndex: number): string;
}

interface Segment {
  text: string;
  startIndex: number;
}

/** Returns the position of the last segment that starts at or before `index`, by bisection. */
function findSegmentPosition(segments: readonly Segment[], index: number): number {
  let low = 0;
  let high = segments.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((segments[middle]?.startIndex ?? 0) <= index) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * Presents `texts` as their concatenation without copying them, which on a large page costs more
 * than all searches together. A search does not match across two texts.
 */
export function joinSegments(texts: readonly string[]): Markup {
  const segments: Segment[] = [];
  let length = 0;
  for (const text of texts) {
    if (text !== '') segments.push({ text, startIndex: length });
    length += text.length;
  }

  function search(text: string, fromIndex: number, direction: 1 | -1): number {
    for (let position = findSegmentPosition(segments, fromIndex); ; position += direction) {
      const segment = segments[position];
      if (!segment) return -1;
      const offset = fromIndex - segment.startIndex;
      const index =
        direction === 1
          ? segment.text.indexOf(text, offset)
          : segment.text.lastIndexOf(text, offset);
      if (index >= 0) return segment.startIndex + index;
    }
  }

  return {
    indexOf: (text, fromIndex = 0) => search(text, fromIndex, 1),
    lastIndexOf: (text, fromIndex) => search(text, fromIndex, -1),
    slice: (startIndex, endIndex) =>
      segments
        .slice(
          findSegmentPosition(segments, startIndex),
          findSegmentPosition(segments, endIndex) + 1,
        )
        .map((segment) =>
          segment.text.slice(
            Math.max(0, startIndex - segment.startIndex),
            endIndex - segment.startIndex,
          ),
        )
        .join(''),
  };
}
