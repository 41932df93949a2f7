import { once } from 'node:events';
import type { MultipartFile } from '@fastify/multipart';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { applyDecorators, UseGuards } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, ValidationError } from '../http/api-error.ts';
import { MAX_UPLOAD_BYTES } from '../http/create-http-adapter.ts';
import { parseInput } from '../http/validation.pipe.ts';
import { ConcurrentUploadsGuard } from './concurrent-uploads.guard.ts';

const FILE_FIELD = 'file';

export interface ImageUpload<Fields> {
  file: Buffer;
  fields: Fields;
}

/** Declares an upload route, whose multipart body has the part `file` and the fields of `fieldsSchema`. */
export function AcceptsImageUpload(fieldsSchema: z.ZodObject): MethodDecorator {
  const bodySchema = fieldsSchema.extend({ [FILE_FIELD]: z.file() });
  return applyDecorators(
    UseGuards(ConcurrentUploadsGuard),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: z.toJSONSchema(bodySchema, {
        io: 'input',
        target: 'openapi-3.0',
      }) as object,
    }),
  );
}

// toBuffer alone reports an exceeded limit only after the whole file has arrived.
function readFile(part: MultipartFile): Promise<Buffer> {
  return Promise.race([
    part.toBuffer(),
    once(part.file, 'limit').then(() => {
      throw new ApiError(
        413,
        'payload_too_large',
        `The file exceeds the limit of ${MAX_UPLOAD_BYTES} bytes.`,
      );
    }),
  ]);
}

async function readParts(
  request: FastifyRequest,
): Promise<Map<string, unknown>> {
  const parts = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      parts.set(
        part.fieldname,
        part.type === 'file' ? await readFile(part) : part.value,
      );
    }
  } catch (error) {
    // The parser reports exceeded limits with a status, and syntax errors without.
    throw error instanceof ApiError ||
      (error instanceof Error && 'statusCode' in error)
      ? error
      : new ApiError(
          400,
          'malformed_request',
          'The multipart body is incomplete or malformed.',
        );
  }
  return parts;
}

/** Reads the upload into memory, so that a refused one leaves no file. */
export async function readImageUpload<Fields>(
  request: FastifyRequest,
  fieldsSchema: z.ZodType<Fields>,
): Promise<ImageUpload<Fields>> {
  const parts = await readParts(request);
  const file = parts.get(FILE_FIELD);
  if (!Buffer.isBuffer(file)) {
    throw new ValidationError({ [FILE_FIELD]: 'required' });
  }
  return { file, fields: parseInput(fieldsSchema, Object.fromEntries(parts)) };
}
