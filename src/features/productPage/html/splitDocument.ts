import { joinSegments, type Markup } from './joinSegments';

export interface ScriptElement {
  startTag: string;
  content: string;
}

export interface SplitDocument {
  /** The document without comments, scripts and styles. */
  markup: Markup;
  scripts: ScriptElement[];
}

const UNRENDERED_DELIMITERS = [
  { opening: '<script', closing: '</script' },
  { opening: '<style', closing: '</style' },
  { opening: '<!--', closing: '-->' },
];

function findIndex(html: string, text: string, fromIndex: number): number {
  const index = html.indexOf(text, fromIndex);
  return index < 0 ? html.length : index;
}

/** Skips custom elements whose name starts like `opening`, such as `<style-picker>`. */
function findOpening(html: string, opening: string, fromIndex: number): number {
  let index = findIndex(html, opening, fromIndex);
  while (opening !== '<!--' && /[\w-]/.test(html.charAt(index + opening.length))) {
    index = findIndex(html, opening, index + 1);
  }
  return index;
}

/** Separates scripts from rendered markup. Each delimiter is searched forward only. */
export function splitDocument(html: string): SplitDocument {
  const cursors = UNRENDERED_DELIMITERS.map((delimiters) => ({ ...delimiters, index: -1 }));
  const markupParts: string[] = [];
  const scripts: ScriptElement[] = [];

  let position = 0;
  while (position < html.length) {
    for (const cursor of cursors) {
      if (cursor.index < position) cursor.index = findOpening(html, cursor.opening, position);
    }
    const { opening, closing, index } = cursors.reduce((first, second) =>
      second.index < first.index ? second : first,
    );
    markupParts.push(html.slice(position, index));

    // The offset of 2 lets "<!-->" close itself.
    const closingIndex = findIndex(html, closing, index + 2);
    if (opening === '<script') {
      const source = html.slice(index, closingIndex);
      const contentIndex = source.indexOf('>') + 1;
      scripts.push({
        startTag: source.slice(0, contentIndex),
        content: source.slice(contentIndex),
      });
    }
    position = findIndex(html, '>', closingIndex) + 1;
  }
  return { markup: joinSegments(markupParts), scripts };
}
