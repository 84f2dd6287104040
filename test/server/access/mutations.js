import { MAX_JSON_DEPTH, MAX_JSON_VALUE_COUNT } from '@intray/rules/limits.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const nestValue = (depth) => JSON.parse(`${'['.repeat(depth)}${']'.repeat(depth)}`);

/** Every operation gets each of these in one of its fields. */
export const CORE_BAD_VALUES = [
  { a: 1 },
  'a\0b',
  'half \ud83d',
  Array(50_000).fill(0),
  nestValue(2000),
];

/** Every field gets a seeded sample of these. */
export const BAD_VALUES = [
  ...CORE_BAD_VALUES,
  ...[undefined, null, true, false, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308],
  ...['', ' ', '\r\n', 'x'.repeat(3000), '\ufdfa'.repeat(100), "'; --", '%_\\', '${path}'],
  ...['constructor', '__proto__', 'NaN', 'Infinity', 'a@b', 'a@xn--.example', UNKNOWN_ID],
  ...['0000-00-00', '1000-01-01', '2030-02-30', '9999-12-31', '24:00'],
  ...['1000-01-01T00:00+14:00', '9999-12-31T24:00-14:00', '2030-02-30T00:00Z'],
  ...[[], [null], [[]], [{}], [''], [0], [UNKNOWN_ID], [UNKNOWN_ID, UNKNOWN_ID]],
  ...[{}, { length: 1e9 }, { toString: 1 }, { 'a\0': 1 }],
  // Just below the limits, so that they reach the schemas.
  [...Array(MAX_JSON_VALUE_COUNT - 100).keys()],
  nestValue(MAX_JSON_DEPTH - 3),
];

/** Returns the key path of every value that `request` has or that its `schemas` allow. */
export function listFieldPaths(request, schemas) {
  const parameterNames = request.operation.match(/(?<=:)\w+/g) ?? [];
  return [
    ...parameterNames.map((name) => ['params', name]),
    ...Object.keys(schemas.query?.fields ?? { unknown: true }).map((name) => ['query', name]),
    ...(schemas.body ? listNestedPaths(['body'], request.body ?? {}, schemas.body) : []),
  ];
}

function listNestedPaths(path, value, schema) {
  if (typeof value !== 'object') return [path];
  const childPaths = Object.keys({ ...schema?.fields, ...value }).flatMap((key) =>
    listNestedPaths([...path, key], value[key], schema?.fields?.[key] ?? schema?.innerType),
  );
  return [path, ...childPaths];
}

export function replaceAtPath(parent, [key, ...childPath], value) {
  const child = childPath.length > 0 ? replaceAtPath(parent[key] ?? {}, childPath, value) : value;
  return Array.isArray(parent) ? parent.with(key, child) : { ...parent, [key]: child };
}
