import type { Language } from '../../http/common.schemas.ts';
import type { Mail } from '../../mail/mail-sender.ts';

export interface AlertCounts {
  urgentCount: number;
  overdueCount: number;
}

/** Holds counts only: no member's text or name leaves the console. */
export function createAlertMail(
  language: Language,
  { urgentCount, overdueCount }: AlertCounts,
): Omit<Mail, 'to'> {
  const isUrgent = urgentCount > 0;
  if (language === 'ja') {
    return {
      subject: isUrgent
        ? '【Yuito】緊急の通報があります'
        : '【Yuito】対応待ちの案件があります',
      text: `緊急の通報: ${urgentCount}件\n1時間以上待っている案件: ${overdueCount}件\n\nYuitoのモデレーション画面で確認してください。`,
    };
  }
  return {
    subject: isUrgent
      ? 'Yuito: an urgent report is waiting'
      : 'Yuito: items are waiting for review',
    text: `Urgent reports: ${urgentCount}\nItems waiting for more than an hour: ${overdueCount}\n\nOpen the moderation console in Yuito to review them.`,
  };
}
