import fc from 'fast-check';
import type { RouteRequest } from '../../dev/routes/api-driver.ts';
import type { JsonSchema, Route } from '../../dev/routes/openapi-routes.ts';
import { createValue, edgeValue } from './arbitrary-values.ts';

type Part = 'path' | 'query' | 'body';

/**
 * Changes one part of a valid request, so that the rest still reaches the
 * route's logic. `generated` replaces the part, and `corruption` one value in it.
 */
export interface Mutation {
  part: Part;
  generated?: unknown;
  corruption?: { fieldIndex: number; value?: unknown };
}

function findPartSchema(route: Route, part: Part): JsonSchema | undefined {
  if (part === 'body') {
    return Object.values(route.requestBody?.content ?? {})[0]?.schema;
  }
  const parameters = route.parameters.filter(
    parameter => parameter.in === part,
  );
  if (parameters.length === 0) {
    return undefined;
  }
  return {
    type: 'object',
    properties: Object.fromEntries(
      parameters.map(({ name, schema }) => [name, schema]),
    ),
    required: parameters
      .filter(({ required }) => required)
      .map(({ name }) => name),
  };
}

/** `route` must have a parameter or a body. */
export function createMutation(
  route: Route,
  knownIds: string[],
): fc.Arbitrary<Mutation> {
  const corruption = fc.record({
    fieldIndex: fc.noBias(fc.nat(999)),
    value: fc.option(edgeValue, { nil: undefined }),
  });
  const mutations = (['path', 'query', 'body'] as const).flatMap(partName => {
    const schema = findPartSchema(route, partName);
    if (!schema) {
      return [];
    }
    const part = fc.constant(partName);
    const generated = createValue(schema, knownIds);
    return [
      fc.record({ part, generated }),
      fc.record({ part, corruption }),
      fc.record({ part, generated, corruption }),
    ];
  });
  return fc.oneof(...mutations);
}

/** Returns a copy of `root` per value in it, `root` included, with that value replaced. */
function listReplacements(root: unknown, replacement: unknown): unknown[] {
  if (typeof root !== 'object' || root === null) {
    return [replacement];
  }
  const copies = Object.entries(root).flatMap(([key, child]) =>
    listReplacements(child, replacement).map(value =>
      Object.assign(Array.isArray(root) ? [...root] : { ...root }, {
        [key]: value,
      }),
    ),
  );
  return [replacement, ...copies];
}

function convertToTextFields(value: unknown) {
  return Object.fromEntries(
    Object.entries(typeof value === 'object' ? value ?? {} : {})
      .filter(([, field]) => field !== undefined)
      .map(([name, field]) => [
        name,
        typeof field === 'string' ? field : JSON.stringify(field),
      ]),
  );
}

function createForm(fields: unknown, file: unknown) {
  const form = new FormData();
  Object.entries(convertToTextFields(fields))
    .filter(([name]) => name !== 'file')
    .forEach(([name, value]) => form.append(name, value));
  form.append('file', file);
  return form;
}

function mutateValue(validValue: unknown, { generated, corruption }: Mutation) {
  const value = generated ?? validValue;
  if (!corruption) {
    return value;
  }
  const candidates = listReplacements(value, corruption.value);
  return candidates[corruption.fieldIndex % candidates.length];
}

/** An upload keeps its valid file; test/photos.test.ts covers malformed ones. */
export function applyMutation(
  request: RouteRequest,
  mutation: Mutation,
): RouteRequest {
  const { part } = mutation;
  const validValue = request[part];
  if (validValue instanceof FormData) {
    const { file, ...fields } = Object.fromEntries(validValue);
    return {
      ...request,
      body: createForm(mutateValue(fields, mutation), file),
    };
  }
  const value = mutateValue(validValue, mutation);
  return {
    ...request,
    [part]: part === 'body' ? value : convertToTextFields(value),
  };
}
