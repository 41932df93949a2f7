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
  const lastRequest = useRef<EntryRequest | null>(null);
  const isSubmitting = useRef(false);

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
    // Retrying the same text reuses its `client_id`, so a lost response creates no duplicate.
    if (lastRequest.current?.body !== body) {
      lastRequest.current = { body, client_id: createClientId() };
    }
    isSubmitting.current = true;
    setError(null);
    try {
      await sendEntry(lastRequest.current);
      lastRequest.current = null;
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
      setError(null);
    },
    submitDraft,
  };
}
