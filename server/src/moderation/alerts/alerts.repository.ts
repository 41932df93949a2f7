import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/queryable.ts';
import type { AlertCounts } from './alert-mail.ts';

@Injectable()
export class AlertsRepository {
  async deleteAlertsBefore(queryable: Queryable, time: Date): Promise<void> {
    await queryable.query('DELETE FROM queue_alerts WHERE sent_at <= $1', [
      time,
    ]);
  }

  /** Returns false when every urgent or overdue item already has an alert. */
  async insertMissingAlerts(
    queryable: Queryable,
    overdueTime: Date,
    time: Date,
  ): Promise<boolean> {
    const rows = await queryable.query(
      `INSERT INTO queue_alerts (key, sent_at)
       SELECT DISTINCT CASE WHEN is_urgent THEN id::text ELSE 'overdue' END, $2::timestamptz
       FROM queue_items WHERE is_urgent OR queued_at < $1
       ON CONFLICT DO NOTHING
       RETURNING key`,
      [overdueTime, time],
    );
    return rows.length > 0;
  }

  countItems(queryable: Queryable, overdueTime: Date): Promise<AlertCounts> {
    return queryable.getRow(
      `SELECT count(*) FILTER (WHERE is_urgent) AS "urgentCount",
              count(*) FILTER (WHERE queued_at < $1) AS "overdueCount"
       FROM queue_items`,
      [overdueTime],
    );
  }
}
