import fc from 'fast-check';
import { type JsonSchema, SCHEMAS } from '../../dev/routes/openapi-routes.ts';
import { encodeCursor } from '../../src/http/pagination.ts';

const edgeText = fc.constantFrom(
  '',
  ' \n\u3000',
  'a\0b',
  'a\ud800b',
  '\u202eabc',
  '😀'.repeat(12),
  '１２３４５６',
  "'; SELECT 1 --",
  '<b>%_\\</b>',
  '__proto__',
  'constructor',
  'a'.repeat(2001),
  '0000-01-01',
  '9999-12-31',
  '2023-02-29',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999Z',
  '00000000-0000-0000-0000-000000000000',
  'cooking',
  'tokyo',
  'hana@example.com',
  '090-1234-5678',
);

const edgeNumber = fc.constantFrom(
  0,
  -1,
  0.5,
  2 ** 15,
  2 ** 31,
  -(2 ** 31) - 1,
  Number.MAX_SAFE_INTEGER,
  1e308,
);

/** Any JSON value, most often one at the limit of a parser or a column type. */
export const edgeValue = fc.oneof(
  { arbitrary: edgeText, weight: 5 },
  { arbitrary: edgeNumber, weight: 2 },
  fc.constantFrom(null, true, [], {}, [null]),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Decodes as a cursor, with the fields of every list's position. */
const forgedCursor = fc
  .record({
    time: fc.constantFrom(
      '2027-01-01T00:00:00Z',
      '0000-01-01T00:00:00Z',
      '9999-12-31T23:59:59.999Z',
    ),
    id: fc.oneof(fc.uuid(), edgeNumber),
    sequence: edgeNumber,
    entry_number: edgeNumber,
    nickname: edgeText,
  })
  .map(encodeCursor);

function createText(
  schema: JsonSchema,
  knownIds: string[],
): fc.Arbitrary<string> {
  if (schema.format === 'uuid') {
    return fc.oneof(fc.constantFrom(...knownIds), fc.uuid());
  }
  if (schema.format === 'date') {
    return fc
      .date({
        min: new Date('1880-01-01'),
        max: new Date('2040-01-01'),
        noInvalidDate: true,
      })
      .map(date => date.toISOString().slice(0, 10));
  }
  if (schema.pattern) {
    return fc.stringMatching(new RegExp(schema.pattern));
  }
  const { minLength, maxLength } = schema;
  return fc.oneof(
    fc.string({ unit: 'binary', minLength, maxLength }),
    edgeText,
  );
}

function createObject(
  schema: JsonSchema,
  knownIds: string[],
): fc.Arbitrary<unknown> {
  const { properties = {}, required = [], additionalProperties } = schema;
  if (typeof additionalProperties === 'object') {
    return fc.dictionary(
      edgeText,
      createValue(additionalProperties, knownIds),
      { maxKeys: 3 },
    );
  }
  const fields = Object.entries(properties).map(([name, property]) => [
    name,
    name === 'cursor' ? forgedCursor : createValue(property, knownIds),
  ]);
  return fc.record<Record<string, unknown>>(Object.fromEntries(fields), {
    requiredKeys: required,
  });
}

/** Generates values with the shape of `schema`. About half of the UUIDs come from knownIds. */
export function createValue(
  schema: JsonSchema,
  knownIds: string[],
): fc.Arbitrary<unknown> {
  const reference = SCHEMAS[schema.$ref?.split('/').at(-1) ?? ''];
  const alternatives = reference
    ? [reference]
    : schema.oneOf ?? schema.anyOf ?? schema.allOf;
  if (alternatives) {
    return fc.oneof(
      ...alternatives.map(alternative => createValue(alternative, knownIds)),
    );
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  switch (schema.type) {
    case 'string':
      return createText(schema, knownIds);
    case 'integer':
    case 'number':
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'array':
      return fc.array(createValue(schema.items ?? {}, knownIds), {
        minLength: schema.minItems,
        maxLength: schema.maxItems,
      });
    case 'object':
      return createObject(schema, knownIds);
    default:
      throw new Error(
        `No generator exists for the schema ${JSON.stringify(schema)}.`,
      );
  }
}
