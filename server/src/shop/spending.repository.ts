import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { AuthenticatedUser } from '../http/access.decorator.ts';
import type { Spending } from './shop.schemas.ts';

/** A member on one device. */
export type Buyer = Pick<AuthenticatedUser, 'id' | 'sessionId'>;

@Injectable()
export class SpendingRepository {
  getSpending(
    queryable: Queryable,
    userId: string,
    time: Date,
  ): Promise<Spending> {
    return queryable.getRow(
      `SELECT
         coalesce(sum(price_yen), 0) AS spent_yen,
         (SELECT limit_yen FROM spending_limits WHERE user_id = $1) AS limit_yen
       FROM purchases
       WHERE user_id = $1 AND status = 'granted' AND updated_at >= date_trunc('month', $2::timestamptz, 'Asia/Tokyo')`,
      [userId, time],
    );
  }

  async upsertSpendingLimit(
    queryable: Queryable,
    userId: string,
    limitYen: number | null,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO spending_limits (user_id, limit_yen) VALUES ($1, $2)
       ON CONFLICT (user_id) DO UPDATE SET limit_yen = excluded.limit_yen`,
      [userId, limitYen],
    );
  }

  /**
   * The sum over all of the member's devices. Expiry frees the amount of a device that is gone,
   * so it does not apply to `buyer`, which releases its own once no purchase is unfinished.
   */
  async getReservedYen(
    queryable: Queryable,
    buyer: Buyer,
    time: Date,
  ): Promise<number> {
    const { reserved_yen } = await queryable.getRow<{ reserved_yen: number }>(
      `SELECT coalesce(sum(reserved_yen), 0)::bigint AS reserved_yen FROM spending_reservations
       WHERE user_id = $1 AND (session_id = $2 OR expires_at > $3)`,
      [buyer.id, buyer.sessionId, time],
    );
    return reserved_yen;
  }

  async increaseReservation(
    queryable: Queryable,
    buyer: Buyer,
    amountYen: number,
    expiresAt: Date,
  ): Promise<void> {
    await queryable.query(
      `INSERT INTO spending_reservations (user_id, session_id, reserved_yen, expires_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (user_id, session_id) DO UPDATE SET
         reserved_yen = spending_reservations.reserved_yen + excluded.reserved_yen,
         expires_at = excluded.expires_at`,
      [buyer.id, buyer.sessionId, amountYen, expiresAt],
    );
  }

  async decreaseReservation(
    queryable: Queryable,
    buyer: Buyer,
    amountYen: number,
  ): Promise<void> {
    await queryable.query(
      'UPDATE spending_reservations SET reserved_yen = greatest(reserved_yen - $3, 0) WHERE user_id = $1 AND session_id = $2',
      [buyer.id, buyer.sessionId, amountYen],
    );
  }

  async deleteReservation(queryable: Queryable, buyer: Buyer): Promise<void> {
    await queryable.query(
      'DELETE FROM spending_reservations WHERE user_id = $1 AND session_id = $2',
      [buyer.id, buyer.sessionId],
    );
  }
}
