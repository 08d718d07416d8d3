import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Output directories that exist on a machine that has built the app. */
const GENERATED_DIRECTORIES = ['build', 'Pods', '.cxx', '.gradle'];

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  text: string;
  descendants: XmlElement[];
}

export function resolvePath(...segments: string[]): string {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function readJson<Value>(filePath: string): Value {
  return JSON.parse(readText(filePath));
}

/** Returns the source files under `directory`, relative to the repository root. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(resolvePath(directory), { withFileTypes: true }).flatMap((entry) => {
    const entryPath = `${directory}/${entry.name}`;
    if (GENERATED_DIRECTORIES.includes(entry.name)) return [];
    if (entry.isDirectory()) return listFiles(entryPath, extension);
    return entry.name.endsWith(extension) ? [entryPath] : [];
  });
}

/** Returns the first capture group of every match. `pattern` needs the `g` flag. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]!);
}

type XmlNode = Record<string, unknown>;

function flattenNodes(nodes: XmlNode[]): XmlElement[] {
  return nodes.flatMap((node) => {
    const name = Object.keys(node).find((key) => key !== ':@')!;
    if (name === '#text') return [];
    const children = node[name] as XmlNode[];
    const descendants = flattenNodes(children);
    const attributes = (node[':@'] ?? {}) as Record<string, string>;
    const text = children.map((child) => child['#text'] ?? '').join('');
    return [{ name, attributes, text, descendants }, ...descendants];
  });
}

/** Returns every element in document order. Throws when the XML is not well-formed. */
export function readXmlElements(filePath: string): XmlElement[] {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
  });
  return flattenNodes(parser.parse(readText(filePath), true));
}

/** Returns the `attributeName` value of each element named `elementName`. */
export function getAttributeValues(
  elements: XmlElement[],
  elementName: string,
  attributeName: string,
): string[] {
  return elements
    .filter((element) => element.name === elementName)
    .flatMap((element) => element.attributes[attributeName] ?? []);
}

export function runReactNativeCli(commandArguments: string[]): string {
  const cliPath = resolvePath('node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}
