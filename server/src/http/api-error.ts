import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z
      .record(z.string(), z.string())
      .optional()
      .describe('A code or value per field, such as {"nickname": "too_long"}.'),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.output<typeof errorResponseSchema>;

/** An error that the client receives. The app translates `code`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  toResponse(): ErrorResponse {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** The answer for a missing resource and for one that the caller may not see. */
export class NotFoundError extends ApiError {
  constructor() {
    super(404, 'not_found', 'The resource does not exist.');
  }
}

export class ValidationError extends ApiError {
  constructor(fields: Record<string, string>) {
    const fieldNames = Object.keys(fields).join(', ');
    super(400, 'validation_failed', `Invalid fields: ${fieldNames}.`, fields);
  }
}
