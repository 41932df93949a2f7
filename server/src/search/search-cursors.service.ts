import { timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { decodeCursor, InvalidCursorError } from '../http/pagination.ts';
import { KeyedHasher } from '../security/keyed-hasher.ts';
import { type SearchPosition, searchPositionSchema } from './search.schemas.ts';

/** Signs cursors, because a forged one with the lowest rank makes a search read every posting list. */
@Injectable()
export class SearchCursorsService {
  constructor(private readonly hasher: KeyedHasher) {}

  signCursor(cursor: string): string {
    return `${cursor}.${this.hasher.computeHash('search-cursor', cursor)}`;
  }

  readPosition(signedCursor: string): SearchPosition {
    const [cursor = ''] = signedCursor.split('.');
    const actual = Buffer.from(signedCursor);
    const expected = Buffer.from(this.signCursor(cursor));
    if (
      actual.length !== expected.length ||
      !timingSafeEqual(actual, expected)
    ) {
      throw new InvalidCursorError();
    }
    return decodeCursor(searchPositionSchema, cursor);
  }
}
