import 'reflect-metadata';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import {
  ConsoleLogger,
  type LogLevel,
  StandardSchemaSerializerInterceptor,
} from '@nestjs/common';
import { NestFactory, Reflector } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import {
  ApplicationModule,
  type ApplicationOptions,
} from './application.module.ts';
import { runMigrations } from './database/run-migrations.ts';
import { ApiErrorFilter } from './http/api-error.filter.ts';
import {
  API_PREFIX,
  createHttpAdapter,
  MAX_UPLOAD_BYTES,
} from './http/create-http-adapter.ts';
import { ValidationPipe } from './http/validation.pipe.ts';
import { limitRequestRate } from './operations/limit-request-rate.ts';
import { SocketAdapter } from './realtime/socket-adapter.ts';

/** Migrates the database and returns the application, not yet listening. */
export async function createApplication(
  options: ApplicationOptions,
): Promise<NestFastifyApplication> {
  const { configuration } = options;
  await runMigrations(configuration.settings.DATABASE_URL);

  const logLevels: LogLevel[] =
    configuration.settings.LOG_LEVEL === 'silent' ? [] : ['warn', 'error'];
  const application = await NestFactory.create<NestFastifyApplication>(
    ApplicationModule.register(options),
    createHttpAdapter(configuration),
    {
      logger: new ConsoleLogger({ json: true, logLevels }),
      abortOnError: false,
    },
  );
  await application.register(helmet, {
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  await application.register(multipart, {
    limits: {
      fileSize: MAX_UPLOAD_BYTES,
      files: 1,
      fields: 8,
      fieldSize: 16_384,
    },
  });
  await limitRequestRate(application);
  application.setGlobalPrefix(API_PREFIX, { exclude: ['pages/{*path}'] });
  application.useGlobalPipes(new ValidationPipe());
  application.useGlobalFilters(new ApiErrorFilter());
  application.useGlobalInterceptors(
    new StandardSchemaSerializerInterceptor(application.get(Reflector)),
  );
  application.useWebSocketAdapter(
    new SocketAdapter(application, configuration),
  );
  return application;
}
