import 'reflect-metadata';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import {
  DocumentBuilder,
  type OpenAPIObject,
  SwaggerModule,
} from '@nestjs/swagger';
import { z } from 'zod';
import { ApplicationModule } from '../src/application.module.ts';
import { SERVER_DIRECTORY } from '../src/configuration/server-directory.ts';
import {
  runEntryPoint,
  StartupError,
} from '../src/configuration/startup-error.ts';
import { errorResponseSchema } from '../src/http/api-error.ts';
import { API_PREFIX } from '../src/http/create-http-adapter.ts';
import { createDevAdapters } from './create-dev-adapters.ts';
import { createDevConfiguration } from './dev-configuration.ts';

const OPENAPI_PATH = join(SERVER_DIRECTORY, 'openapi.json');

/** Returns every schema that has an id, which includes the socket payloads. */
function listNamedSchemas(): Record<string, object> {
  const { schemas } = z.toJSONSchema(z.globalRegistry, {
    target: 'openapi-3.0',
    unrepresentable: 'any',
    uri: id => `#/components/schemas/${id}`,
    override: ({ jsonSchema }) => {
      delete jsonSchema.id;
    },
  });
  Object.values(schemas).forEach(schema => delete schema.$id);
  return schemas;
}

async function createDocument(): Promise<OpenAPIObject> {
  const configuration = createDevConfiguration();
  const application = await NestFactory.create(
    ApplicationModule.register({
      configuration,
      adapters: createDevAdapters(configuration),
    }),
    new FastifyAdapter(),
    { preview: true, logger: ['error'] },
  );
  const baseDocument = new DocumentBuilder()
    .setTitle('Yuito API')
    .setVersion('1')
    .addServer(`/${API_PREFIX}`)
    .addBearerAuth()
    .addGlobalResponse({
      status: 'default',
      description: 'An error.',
      standardSchema: errorResponseSchema,
    })
    .build();
  const document = SwaggerModule.createDocument(application, baseDocument);
  const schemas = Object.entries({
    ...listNamedSchemas(),
    ...document.components?.schemas,
  });
  schemas.sort(([left], [right]) => (left < right ? -1 : 1));
  return {
    ...document,
    components: {
      ...document.components,
      schemas: Object.fromEntries(schemas),
    },
  };
}

await runEntryPoint(async () => {
  const content = `${JSON.stringify(await createDocument(), null, 2)}\n`;
  if (!process.argv.includes('--check')) {
    await writeFile(OPENAPI_PATH, content);
  } else if (content !== (await readFile(OPENAPI_PATH, 'utf8'))) {
    throw new StartupError(
      'openapi.json is stale: run `npm run openapi --prefix server`.',
    );
  }
});
