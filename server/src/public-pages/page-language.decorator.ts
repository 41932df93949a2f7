import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import {
  DEFAULT_LANGUAGE,
  type Language,
  languageSchema,
} from '../http/common.schemas.ts';

/** The `language` query parameter, else the first supported entry of Accept-Language. */
export const PageLanguage = createParamDecorator(
  (_data: unknown, context: ExecutionContext): Language => {
    const { query, headers } = context
      .switchToHttp()
      .getRequest<FastifyRequest<{ Querystring: { language?: unknown } }>>();
    const acceptedLanguage =
      headers['accept-language']?.match(/(?:^|,)\s*(en|ja)\b/)?.[1];
    return languageSchema
      .catch(DEFAULT_LANGUAGE)
      .parse(query.language ?? acceptedLanguage);
  },
);
