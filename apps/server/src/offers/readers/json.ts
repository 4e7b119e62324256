import { attempt } from 'es-toolkit';
import { payablePrice } from './shop-text';

/** Every value at a dotted path. `*` stands for each key, and a list for each of its items. */
export function valuesAt(root: unknown, path: string): unknown[] {
  const step = (node: unknown, key: string): unknown[] => {
    if (typeof node !== 'object' || node === null) return [];
    return (key === '*' ? Object.values(node) : [Reflect.get(node, key) ?? []]).flat();
  };
  return path
    .split('.')
    .filter(Boolean)
    .reduce((nodes, key) => nodes.flatMap((node) => step(node, key)), [root].flat());
}

export const textsAt = (root: unknown, path: string) =>
  valuesAt(root, path).filter((value) => typeof value === 'string');

function toPrice(value: unknown) {
  if (typeof value !== 'string') return typeof value === 'number' ? value : undefined;
  return /^\d+$|^\d{4,}\.\d+$|^\d+\.\d\d?$/.test(value) ? Number(value) : payablePrice(value);
}

/** The price at the first of the paths that has one. */
export const priceAt = (root: unknown, ...paths: string[]) =>
  paths
    .flatMap((path) => valuesAt(root, path))
    .map(toPrice)
    .find(Boolean);

export const parseJson = (text: string) => attempt<unknown, Error>(() => JSON.parse(text))[1];

/** The JSON object, list or string that a piece of script begins with. */
export function leadingJson(script: string) {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < script.length; index += 1) {
    const char = script[index];
    if (char === '\\') index += 1;
    else if (char === '"') inString = !inString;
    else if (inString) continue;
    else if (char === '{' || char === '[') depth += 1;
    else if (char === '}' || char === ']') depth -= 1;
    if (depth === 0 && !inString) return parseJson(script.slice(0, index + 1));
  }
}
