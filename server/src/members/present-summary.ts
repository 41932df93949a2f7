import { calculateAge } from '../time/japan-calendar.ts';
import type { MemberSummary } from './members.schemas.ts';

/** A row of the member_summaries view. */
export interface SummaryRow extends Omit<MemberSummary, 'age'> {
  member_number: number;
  birth_date: string;
}

export function presentSummary(row: SummaryRow, time: Date): MemberSummary {
  return {
    id: row.id,
    nickname: row.nickname,
    age: calculateAge(row.birth_date, time),
    prefecture: row.prefecture,
    gender: row.gender,
    purpose: row.purpose,
    is_verified: row.is_verified,
    avatar_hash: row.avatar_hash,
  };
}
