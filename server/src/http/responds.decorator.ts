import { applyDecorators, HttpCode, SerializeOptions } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';

/** Declares a route's status and body. Undeclared fields are stripped. */
export function Responds(status: number, schema?: z.ZodType): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, standardSchema: schema }),
    SerializeOptions({ schema }),
  );
}

/** Declares a 200 response whose body is an image of one of the media types. */
export function RespondsWithImage(...mediaTypes: string[]): MethodDecorator {
  const schema = { type: 'string', format: 'binary' };
  return ApiResponse({
    status: 200,
    content: Object.fromEntries(mediaTypes.map(type => [type, { schema }])),
  });
}
