import { useRef, useState } from 'react';
import { ApiError } from '../../api/ApiError';
import { useRealtime } from '../../context/RealtimeContext';
import { useDraft } from '../../hooks/useDraft';
import { translateError } from '../../i18n/translateError';
import { createClientId } from '../../utils/clientId';
import { countCodePoints, isBlank } from '../../utils/text';

type EntryRequest = { body: string; client_id: string };

type EntryDraft = {
  text: string;
  error: string | null;
  changeText: (text: string) => void;
  /** Clears the draft once `sendEntry` resolves. Otherwise keeps it and sets `error`. */
  submitDraft: (
    sendEntry: (request: EntryRequest) => Promise<void>,
  ) => Promise<void>;
};

/** The text of an unsent post or reply, stored on the device under `draftKey`. */
export function useEntryDraft(draftKey: string, maxLength: number): EntryDraft {
  const { drafts } = useRealtime();
  const text = useDraft(draftKey);
  const [error, setError] = useState<unknown>(null);
  const isSubmitting = useRef(false);

  // The last submission is stored with the draft. Resending its text, also after a
  // restart, reuses its `client_id`, so a lost response creates no duplicate.
  const submittedBodyKey = `${draftKey}:submittedBody`;
  const clientIdKey = `${draftKey}:clientId`;

  function clearSubmission(): void {
    drafts.setDraft(submittedBodyKey, '');
    drafts.setDraft(clientIdKey, '');
  }

  async function submitDraft(
    sendEntry: (request: EntryRequest) => Promise<void>,
  ): Promise<void> {
    const body = drafts.getDraft(draftKey).trim();
    if (isSubmitting.current || isBlank(body)) {
      return;
    }
    if (countCodePoints(body) > maxLength) {
      setError('too_long');
      return;
    }
    if (drafts.getDraft(submittedBodyKey) !== body) {
      drafts.setDraft(submittedBodyKey, body);
      drafts.setDraft(clientIdKey, createClientId());
    }
    isSubmitting.current = true;
    setError(null);
    try {
      await sendEntry({ body, client_id: drafts.getDraft(clientIdKey) });
      clearSubmission();
      // Text that was typed during the request stays.
      drafts.setDraft(
        draftKey,
        drafts.getDraft(draftKey).replace(body, '').trim(),
      );
    } catch (sendError) {
      setError(
        (sendError instanceof ApiError && sendError.fields.body) || sendError,
      );
    } finally {
      isSubmitting.current = false;
    }
  }

  return {
    text,
    error: error === null ? null : translateError(error, 'community'),
    changeText(newText) {
      drafts.setDraft(draftKey, newText);
      if (newText === '') {
        clearSubmission();
      }
      setError(null);
    },
    submitDraft,
  };
}
