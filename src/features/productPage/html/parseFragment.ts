import { Parser } from 'htmlparser2';

import type { Markup } from './joinSegments';

export type Attributes = Record<string, string | undefined>;

export interface HtmlElement {
  name: string;
  attributes: Attributes;
  children: HtmlNode[];
  /** The text of all descendants, in which each text node has its whitespace collapsed. */
  text: string;
}

export type HtmlNode = HtmlElement | string;

/** Bounds the recursion of every tree traversal, and the parser's stack operations. */
const MAX_DEPTH = 80;
const FRACTION_CLASS_PATTERN = /cent(?!er)|fraction|decimal|mantissa|pence/i;

function createElement(name: string, attributes: Attributes): HtmlElement {
  return { name, attributes, children: [], text: '' };
}

/** `19<sup>99</sup>` is rendered without a decimal separator, and must not become "1999". */
function isPriceFraction(element: HtmlElement, precedingText: string): boolean {
  const { text } = element;
  if (text.length > 4 || !/^ ?\d\d ?$/.test(text) || !/\d ?$/.test(precedingText.slice(-2)))
    return false;
  const hasSpace = precedingText.endsWith(' ') || text.startsWith(' ');
  return (
    !hasSpace ||
    element.name === 'sup' ||
    FRACTION_CLASS_PATTERN.test(element.attributes.class ?? '')
  );
}

function buildTree(fragment: string, stopsAfterFirstElement: boolean): HtmlElement {
  const root = createElement('#fragment', {});
  const ancestors: HtmlElement[] = [];
  let current = root;

  function closeElement(): void {
    const parent = ancestors.pop();
    if (!parent) return;
    parent.text = isPriceFraction(current, parent.text)
      ? `${parent.text.trimEnd()}.${current.text.trimStart()}`
      : parent.text + (current.name === 'br' ? ' ' : current.text);
    current = parent;
  }

  const parser: Parser = new Parser({
    onopentag(name, attributes) {
      const element = createElement(name, attributes);
      current.children.push(element);
      ancestors.push(current);
      current = element;
      if (ancestors.length >= MAX_DEPTH) parser.pause();
    },
    ontext(data) {
      const text = data.replace(/\s+/g, ' ');
      const lastChild = current.children.at(-1);
      // The parser reports each entity as a separate piece of text.
      if (typeof lastChild === 'string') current.children[current.children.length - 1] += text;
      else current.children.push(text);
      current.text += text;
    },
    onclosetag() {
      closeElement();
      if (stopsAfterFirstElement && current === root) parser.pause();
    },
  });
  parser.write(fragment);
  while (current !== root) closeElement();
  return root;
}

/** Parses a slice of a document. End tags without a start tag in the slice are ignored. */
export function parseFragment(fragment: string): HtmlElement {
  return buildTree(fragment, false);
}

/** Parses the element that starts at `index`, reading at most `maxLength` characters. */
export function parseElement(markup: Markup, index: number, maxLength: number): HtmlElement | null {
  const [element] = buildTree(markup.slice(index, index + maxLength), true).children;
  return typeof element === 'object' ? element : null;
}

/** Returns `element` and its descendant elements in document order. */
export function flattenElements(element: HtmlElement): HtmlElement[] {
  const elements = [element];
  for (const child of element.children) {
    if (typeof child === 'object') elements.push(...flattenElements(child));
  }
  return elements;
}

/** Returns the text of an HTML string, without tags and with its entities decoded. */
export function getPlainText(html: string): string {
  // A final space makes the parser emit an entity or "&" at the end of `html`.
  return /[<&]/.test(html) ? parseFragment(`${html} `).text.trim() : html;
}
