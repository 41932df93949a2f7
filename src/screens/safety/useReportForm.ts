import { useState } from 'react';
import { ApiError, hasErrorCode } from '../../api/ApiError';
import { useRelationship } from '../../api/relationships';
import {
  type ReportReason,
  type ReportTargetKind,
  useFileReport,
} from '../../api/reports';
import { translateError } from '../../i18n/translateError';
import { countCodePoints } from '../../utils/text';

export const MAX_NOTE_LENGTH = 1000;

export type ReportForm = {
  reason: ReportReason | null;
  note: string;
  /** Only a report of a current friend's profile offers the choice. */
  canIncludeMessages: boolean;
  includesMessages: boolean;
  error: string | null;
  isPending: boolean;
  /** The target was deleted or hidden from the reporter while it was on the screen. */
  isTargetUnavailable: boolean;
  setReason: (reason: ReportReason) => void;
  setIncludesMessages: (includesMessages: boolean) => void;
  changeNote: (note: string) => void;
  submitReport: (onSuccess: () => void) => void;
};

export function useReportForm(
  targetKind: ReportTargetKind,
  targetRef: string,
  memberId: string,
): ReportForm {
  const filing = useFileReport(memberId);
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');
  const [includesMessages, setIncludesMessages] = useState(true);
  const [error, setError] = useState<unknown>(null);
  const relationship = useRelationship(memberId);
  const canIncludeMessages =
    targetKind === 'profile' && Boolean(relationship.data?.friends_since);

  function submitReport(onSuccess: () => void): void {
    if (countCodePoints(note.trim()) > MAX_NOTE_LENGTH) {
      setError('too_long');
    } else if (reason !== null) {
      setError(null);
      filing.mutate(
        {
          target_kind: targetKind,
          target_ref: targetRef,
          reason,
          note: note.trim(),
          includes_messages: canIncludeMessages && includesMessages,
        },
        {
          onSuccess,
          onError: requestError =>
            setError(
              (requestError instanceof ApiError && requestError.fields.note) ||
                requestError,
            ),
        },
      );
    }
  }

  return {
    reason,
    note,
    canIncludeMessages,
    includesMessages,
    error: error === null ? null : translateError(error, 'safety'),
    isPending: filing.isPending,
    isTargetUnavailable: hasErrorCode(filing.error, 'not_found'),
    setReason,
    setIncludesMessages,
    changeNote(newNote) {
      setNote(newNote);
      setError(null);
    },
    submitReport,
  };
}
