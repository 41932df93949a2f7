import type { Message } from './chat.schemas.ts';

/** A message as stored, before the reader's restrictions apply. */
export type StoredMessage = Omit<Message, 'is_locked'>;

export interface ReaderAccess {
  isVerified: boolean;
  sharesPrivateProfile: boolean;
}

/** Removes what the reader may not see. Every message that a member receives passes through here. */
export function presentMessage(
  message: StoredMessage,
  reader: ReaderAccess,
): Message {
  if (!reader.isVerified) {
    // The sender chooses client_id, so it could carry text too.
    return {
      ...message,
      client_id: message.id,
      body: null,
      motion_code: null,
      photo_id: null,
      is_locked: true,
    };
  }
  return {
    is_locked: false,
    ...message,
    photo_id: reader.sharesPrivateProfile ? message.photo_id : null,
  };
}
