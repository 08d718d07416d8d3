import type { ScriptElement } from '../html/splitDocument';
import { isJsonObject, type JsonObject, parseJson } from '../json';

export interface JsonLdGraph {
  /** The nodes that can describe the page itself; list entries and related products are not. */
  topLevelNodes: JsonObject[];
  nodesById: ReadonlyMap<unknown, JsonObject>;
}

const MAX_SCRIPT_COUNT = 50;
const MAX_VALUE_COUNT = 500;
const MAX_NESTING_DEPTH = 3;
const CONTAINER_PROPERTIES = ['@graph', 'mainEntity', 'object'];

/** Any JSON-LD property can hold one value or an array. */
export function toArray(value: unknown): unknown[] {
  return Array.isArray(value)
    ? value.slice(0, MAX_VALUE_COUNT).flat().slice(0, MAX_VALUE_COUNT)
    : [value];
}

/** Returns the first string or number of a property, including the `@value` form. */
export function getString(value: unknown): string | null {
  const [first] = toArray(value);
  const literal = isJsonObject(first) ? first['@value'] : first;
  return typeof literal === 'string' || typeof literal === 'number' ? String(literal) : null;
}

/** Tests each `@type` without its vocabulary prefix. */
export function hasType(node: JsonObject, typePattern: RegExp): boolean {
  return toArray(node['@type'] ?? node.type).some(
    (type) => typeof type === 'string' && typePattern.test(type.split(/[/:]/).at(-1) ?? ''),
  );
}

/** Returns the nodes of a property, with each `@id` reference replaced by its target. */
export function getNodes(value: unknown, graph: JsonLdGraph): JsonObject[] {
  return toArray(value)
    .filter(isJsonObject)
    .map((node) => (node['@type'] ? node : (graph.nodesById.get(node['@id']) ?? node)));
}

/** Repairs what hand-written templates emit: wrappers, raw line breaks and trailing commas. */
function repairJson(source: string): string {
  const startIndex = source.includes('CDATA[') ? source.indexOf('CDATA[') + 'CDATA['.length : 0;
  const endIndex = startIndex > 0 ? source.lastIndexOf(']]>') : source.length;
  const content = source.slice(startIndex, endIndex);
  const json = content.slice(
    content.search(/[[{]/),
    Math.max(content.lastIndexOf('}'), content.lastIndexOf(']')) + 1,
  );
  return (json.includes('"') ? json : json.replace(/&quot;/g, '"'))
    .replace(/\s+/g, ' ')
    .replace(/\\(.)/g, (escape, character) =>
      '"\\/bfnrtu'.includes(character) ? escape : character,
    )
    .replace(/, ?([}\]])/g, '$1');
}

function collectNodes(value: unknown, depth: number): JsonObject[] {
  if (depth > MAX_NESTING_DEPTH) return [];
  return toArray(value)
    .filter(isJsonObject)
    .flatMap((node) => [
      node,
      ...CONTAINER_PROPERTIES.flatMap((property) => collectNodes(node[property], depth + 1)),
    ]);
}

export function parseJsonLdGraph(scripts: readonly ScriptElement[]): JsonLdGraph {
  const topLevelNodes = scripts
    .filter(({ startTag }) => /ld(?:\+|&#x2B;|&#43;)json/i.test(startTag))
    .slice(0, MAX_SCRIPT_COUNT)
    .flatMap(({ content }) => collectNodes(parseJson(content) ?? parseJson(repairJson(content)), 0))
    .slice(0, MAX_VALUE_COUNT);
  const identifiedNodes = topLevelNodes.filter((node) => node['@id'] && node['@type']);
  return { topLevelNodes, nodesById: new Map(identifiedNodes.map((node) => [node['@id'], node])) };
}
