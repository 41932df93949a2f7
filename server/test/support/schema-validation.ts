import { Ajv } from 'ajv';
import formats from 'ajv-formats';
import { type JsonSchema, SCHEMAS } from '../../dev/routes/openapi-routes.ts';

const ajv = new Ajv({ strict: false });
formats.default(ajv);
Object.entries(SCHEMAS).forEach(([name, schema]) =>
  ajv.addSchema(schema, `#/components/schemas/${name}`),
);

/** Returns why `value` does not match a schema of openapi.json, or undefined when it does. */
export function findSchemaErrors(schema: JsonSchema, value: unknown) {
  return ajv.validate(schema, value) ? undefined : ajv.errorsText();
}
