import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { z } from 'zod';
import { ValidationError } from './api-error.ts';

const MAX_REPORTED_FIELD_COUNT = 20;

function getIssueCode(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small':
    case 'too_big':
      return issue.code;
    default:
      return issue.input === undefined ? 'required' : 'invalid';
  }
}

/** Parses client input. The message of a schema's own check is its field code. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  rootName = 'body',
): Output {
  const result = schema.safeParse(input, { error: getIssueCode });
  if (result.success) {
    return result.data;
  }
  const fields = result.error.issues
    .slice(0, MAX_REPORTED_FIELD_COUNT)
    .reverse()
    .map(issue => [issue.path.join('.') || rootName, issue.message] as const);
  throw new ValidationError(Object.fromEntries(fields));
}

/** Validates each @Body, @Query and @Param that declares a schema. */
export class ValidationPipe implements PipeTransform {
  transform(input: unknown, { schema, data, type }: ArgumentMetadata): unknown {
    return schema instanceof z.ZodType
      ? parseInput(schema, input, data ?? type)
      : input;
  }
}
