import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';

export interface NewCode {
  identifierHash: string;
  codeHash: string;
  createdAt: Date;
  expiresAt: Date;
}

export interface CodeAttempt {
  attempt_count: number;
  expires_at: Date;
}

@Injectable()
export class SignInCodesRepository {
  async findCreationTime(
    queryable: Queryable,
    identifierHash: string,
  ): Promise<Date | undefined> {
    const row = await queryable.findRow<{ created_at: Date }>(
      'SELECT created_at FROM sign_in_codes WHERE identifier_hash = $1',
      [identifierHash],
    );
    return row?.created_at;
  }

  /** Returns false, and keeps the stored code, when it is newer than replaceableUntil. */
  async replaceCode(
    queryable: Queryable,
    code: NewCode,
    replaceableUntil: Date,
  ): Promise<boolean> {
    const rows = await queryable.query(
      `INSERT INTO sign_in_codes (identifier_hash, code_hash, created_at, expires_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (identifier_hash) DO UPDATE
         SET code_hash = $2, created_at = $3, expires_at = $4, attempt_count = 0
         WHERE sign_in_codes.created_at <= $5
       RETURNING identifier_hash`,
      [
        code.identifierHash,
        code.codeHash,
        code.createdAt,
        code.expiresAt,
        replaceableUntil,
      ],
    );
    return rows.length > 0;
  }

  countAttempt(
    queryable: Queryable,
    identifierHash: string,
  ): Promise<CodeAttempt | undefined> {
    return queryable.findRow(
      `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
       WHERE identifier_hash = $1
       RETURNING attempt_count, expires_at`,
      [identifierHash],
    );
  }

  /** Returns false when the identifier's stored code has another hash. */
  async deleteCode(
    queryable: Queryable,
    identifierHash: string,
    codeHash: string,
  ): Promise<boolean> {
    const rows = await queryable.query(
      `DELETE FROM sign_in_codes WHERE identifier_hash = $1 AND code_hash = $2
       RETURNING identifier_hash`,
      [identifierHash, codeHash],
    );
    return rows.length > 0;
  }
}
