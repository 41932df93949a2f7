import { useState } from 'react';
import { ApiError } from '../../api/ApiError';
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
  error: string | null;
  isPending: boolean;
  setReason: (reason: ReportReason) => void;
  changeNote: (note: string) => void;
  submitReport: (onSuccess: () => void) => void;
};

export function useReportForm(
  targetKind: ReportTargetKind,
  targetRef: string,
): ReportForm {
  const filing = useFileReport();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');
  const [error, setError] = useState<unknown>(null);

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
    error: error === null ? null : translateError(error, 'safety'),
    isPending: filing.isPending,
    setReason,
    changeNote(newNote) {
      setNote(newNote);
      setError(null);
    },
    submitReport,
  };
}
