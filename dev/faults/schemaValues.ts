import fc from 'fast-check';

/** The keywords that the server's OpenAPI document uses. */
export interface JsonSchema {
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  const?: unknown;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

const STRINGS_BY_FORMAT: Record<string, string> = {
  uuid: '0b9f6c1e-5a47-4d0b-9c55-3f1d2a7e8b60',
  email: 'name@example.com',
};
/** Stands in for the limit of a string or an array that declares none. */
const DEFAULT_MAX_LENGTH = 2000;
const WRONG_TYPE_VALUES = [null, true, '', '\0', '\ud800', 0.5, [], {}];

/**
 * A typical value for `schema`, followed by copies of it in which one node is at a limit, just past
 * a limit, or of another type.
 */
export function listSchemaValues(schema: JsonSchema): unknown[] {
  return [...listTypedValues(schema), ...WRONG_TYPE_VALUES];
}

function listTypedValues(schema: JsonSchema): unknown[] {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return alternatives.flatMap(listTypedValues);
  }
  if (schema.enum ?? 'const' in schema) {
    return [...(schema.enum ?? [schema.const]), 'unknown'];
  }
  switch (schema.type) {
    case 'object':
      return listObjects(schema);
    case 'array':
      return listArrays(schema);
    case 'integer':
    case 'number':
      return listNumbers(schema);
    case 'boolean':
      return [false];
    default:
      return listStrings(schema);
  }
}

function listObjects({properties = {}}: JsonSchema): unknown[] {
  const entries = Object.entries(properties).map(
    ([name, schema]) => [name, listSchemaValues(schema)] as const,
  );
  const typical = Object.fromEntries(entries.map(([name, values]) => [name, values[0]]));
  const variants = entries.flatMap(([name, values]) =>
    [...values.slice(1), undefined].map(value => ({...typical, [name]: value})),
  );
  return [typical, ...variants];
}

function listArrays({
  items = {},
  minItems = 0,
  maxItems = DEFAULT_MAX_LENGTH,
}: JsonSchema): unknown[] {
  const [typicalItem, ...otherItems] = listSchemaValues(items);
  const lengths = [Math.max(minItems, 1), maxItems, maxItems + 1];
  return [
    ...lengths.map(length => Array.from({length}, () => typicalItem)),
    ...otherItems.map(item => [item]),
  ];
}

function listNumbers({
  minimum = -Number.MAX_VALUE,
  maximum = Number.MAX_VALUE,
}: JsonSchema): number[] {
  const typical = Math.min(Math.max(1, minimum), maximum);
  return [typical, minimum, maximum, minimum - 1, maximum + 1];
}

function listStrings(schema: JsonSchema): string[] {
  const {format = '', pattern, minLength = 1, maxLength = DEFAULT_MAX_LENGTH} = schema;
  const typical =
    STRINGS_BY_FORMAT[format] ??
    (pattern === undefined
      ? 'a'.repeat(minLength)
      : String(fc.sample(fc.stringMatching(new RegExp(pattern)), {seed: 1, numRuns: 1})[0]));
  return [
    typical,
    `${typical}\0`,
    typical.padEnd(maxLength, 'é'),
    typical.padEnd(maxLength + 1, 'a'),
  ];
}
