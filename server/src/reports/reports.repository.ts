import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { NewReport, ReportSnapshot } from './reports.schemas.ts';

export interface Report extends NewReport {
  id: string;
  reporter: string;
  target_user: string;
  snapshot: ReportSnapshot;
  created_at: Date;
}

export interface ReportResolution {
  reportId: string;
  moderatorId: string;
  status: 'actioned' | 'dismissed';
}

@Injectable()
export class ReportsRepository {
  /** Returns false when the reporter has the same report open. */
  async insertReport(queryable: Queryable, report: Report): Promise<boolean> {
    const rows = await queryable.query(
      `INSERT INTO reports (id, reporter, target_user, target_kind, target_ref, reason, note, snapshot, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       ON CONFLICT DO NOTHING
       RETURNING id`,
      [
        report.id,
        report.reporter,
        report.target_user,
        report.target_kind,
        report.target_ref,
        report.reason,
        report.note ?? '',
        report.snapshot,
        report.created_at,
      ],
    );
    return rows.length > 0;
  }

  findReport(
    queryable: Queryable,
    reportId: string,
  ): Promise<Report | undefined> {
    return queryable.findRow('SELECT * FROM reports WHERE id = $1', [reportId]);
  }

  /** Returns undefined when the report is not open. */
  recordResolution(
    queryable: Queryable,
    { reportId, moderatorId, status }: ReportResolution,
    time: Date,
  ): Promise<Report | undefined> {
    return queryable.findRow(
      `UPDATE reports SET status = $2, resolved_by = $3, resolved_at = $4
       WHERE id = $1 AND status = 'open'
       RETURNING *`,
      [reportId, status, moderatorId, time],
    );
  }

  /** A deleted account has neither a nickname nor a profile. */
  getProfileTexts(
    queryable: Queryable,
    userId: string,
  ): Promise<{ nickname: string | null; text: string | null }> {
    return queryable.getRow(
      `SELECT nickname, nullif(concat_ws(E'\\n', nullif(intro, ''), detail ->> 'job', detail ->> 'education'), '') AS text
       FROM users LEFT JOIN profiles ON user_id = id
       WHERE id = $1`,
      [userId],
    );
  }

  findPhotoOwner(
    queryable: Queryable,
    photoId: string,
  ): Promise<{ user_id: string } | undefined> {
    return queryable.findRow('SELECT user_id FROM photos WHERE id = $1', [
      photoId,
    ]);
  }
}
