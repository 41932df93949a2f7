import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SERVER_DIRECTORY } from '../../src/configuration/server-directory.ts';
import type { AccessLevel } from '../../src/http/access.decorator.ts';

export interface JsonSchema {
  $ref?: string;
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  allOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  additionalProperties?: JsonSchema | boolean;
  required?: string[];
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
}

/** Schemas by media type. */
type Content = Record<string, { schema: JsonSchema }>;

interface Operation {
  'x-access': AccessLevel;
  parameters: {
    name: string;
    in: 'path' | 'query' | 'header';
    required?: boolean;
    schema: JsonSchema;
  }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

export interface Route extends Operation {
  /** The method and the path template, such as `GET /members/{id}`. */
  name: string;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
}

/** Rewrites the two keywords in which OpenAPI 3.0 differs from JSON Schema. */
function convertKeywords(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return value;
  }
  const { nullable, ...schema } = value as Record<string, unknown>;
  if (schema.exclusiveMinimum === true) {
    schema.exclusiveMinimum = schema.minimum;
  }
  return nullable ? { anyOf: [schema, { type: 'null' }] } : schema;
}

const document = JSON.parse(
  readFileSync(join(SERVER_DIRECTORY, 'openapi.json'), 'utf8'),
  convertKeywords,
) as OpenApiDocument;

export const SCHEMAS = document.components.schemas;

export const ROUTES: Route[] = Object.entries(document.paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      name: `${method.toUpperCase()} ${path}`,
    })),
);
