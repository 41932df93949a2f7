import type { Preferences } from '../../src/api/preferences';

export function createPreferences(
  overrides: Partial<Preferences> = {},
): Preferences {
  return {
    language: 'en',
    notifies_messages: true,
    notifies_relationships: true,
    notifies_community: true,
    notifies_reviews: true,
    shows_message_previews: false,
    sends_read_marks: true,
    sends_typing_indicator: true,
    is_paused: false,
    accepts_verified_requests_only: false,
    ...overrides,
  };
}
