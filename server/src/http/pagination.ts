import { z } from 'zod';
import { ApiError } from './api-error.ts';
import { idSchema } from './common.schemas.ts';

export const MAX_PAGE_SIZE = 50;
export const DEFAULT_PAGE_SIZE = 20;
/** A badge shows "99+" from this count on, so counting stops here. */
export const MAX_BADGE_COUNT = 100;

export const cursorSchema = z.string().max(4096);

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  next_cursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    next_cursor: z.string().nullable(),
  });
}

export class InvalidCursorError extends ApiError {
  constructor() {
    super(
      400,
      'invalid_cursor',
      'cursor is not a next_cursor value of this list.',
    );
  }
}

export function encodeCursor(position: object): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(
  positionSchema: z.ZodType<Position>,
  cursor: string,
): Position {
  try {
    return positionSchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new InvalidCursorError();
  }
}

/** Builds a page from the rows of a query that ran with LIMIT limit + 1. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getPosition: (row: Row) => object,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  const hasNextPage = rows.length > limit && lastRow !== undefined;
  return {
    items,
    next_cursor: hasNextPage ? encodeCursor(getPosition(lastRow)) : null,
  };
}

/** Lists at most `limit` rows that follow `position`, or the first rows without one. */
type ListRows<Row, Position> = (
  position: Position | undefined,
  limit: number,
) => Promise<Row[]>;

/** Loads the page that `query` names. One row beyond it shows whether another page exists. */
export async function loadPage<Row, Position extends object>(
  { cursor, limit }: PageQuery,
  positionSchema: z.ZodType<Position>,
  listRows: ListRows<Row, Position>,
  getPosition: (row: Row) => Position,
): Promise<Page<Row>> {
  const position =
    cursor === undefined ? undefined : decodeCursor(positionSchema, cursor);
  return createPage(await listRows(position, limit + 1), limit, getPosition);
}

const timePositionSchema = z.object({
  time: z.iso
    .datetime()
    .transform(text => new Date(text))
    .pipe(z.date().min(0)),
  id: idSchema,
});

/** A position in a list that is ordered by (time, id). */
export type TimePosition = z.output<typeof timePositionSchema>;

export function loadTimePage<Row>(
  query: PageQuery,
  listRows: ListRows<Row, TimePosition>,
  getPosition: (row: Row) => TimePosition,
): Promise<Page<Row>> {
  return loadPage(query, timePositionSchema, listRows, getPosition);
}

export function getCreationPosition({
  created_at,
  id,
}: {
  created_at: Date;
  id: string;
}): TimePosition {
  return { time: created_at, id };
}
