import { useQueryClient } from '@tanstack/react-query';
import { useQueryPersister } from '../context/AccountScope';
import type { Conversation } from '../services/conversationUpdates';
import { COMMUNITY_KEY, removeCachedEntries } from './community';
import {
  CONVERSATION_LIST_KEY,
  CONVERSATIONS_KEY,
  getConversationKey,
} from './conversations';
import { MEMBER_CARDS_KEY, type MemberCard } from './memberCards';
import {
  type Notification,
  NOTIFICATION_LIST_KEY,
  NOTIFICATIONS_KEY,
} from './notifications';
import { flattenPages, type Pages, removeCachedItems } from './pages';

/**
 * Returns a function that removes a member from the cached boards, chats and notifications, in
 * memory and on the device. The refetch restores whatever the server still lets the viewer see.
 */
export function useRemoveMemberFromCaches(): (memberId: string) => void {
  const queryClient = useQueryClient();
  const persister = useQueryPersister();

  return memberId => {
    const hasPartner = ({ partner }: Conversation): boolean =>
      partner.id === memberId;
    const conversationPages = queryClient.getQueryData<Pages<Conversation>>(
      CONVERSATION_LIST_KEY,
    );
    const conversation =
      conversationPages && flattenPages(conversationPages).find(hasPartner);

    removeCachedEntries(queryClient, memberId);
    removeCachedItems(queryClient, CONVERSATION_LIST_KEY, hasPartner);
    removeCachedItems<Notification>(
      queryClient,
      NOTIFICATION_LIST_KEY,
      ({ actor }) => actor?.id === memberId,
    );

    const purgedKeys = [
      COMMUNITY_KEY,
      NOTIFICATION_LIST_KEY,
      conversation
        ? getConversationKey(conversation.id)
        : CONVERSATION_LIST_KEY,
    ];
    for (const queryKey of purgedKeys) {
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      persister.removeQueries({ queryKey });
    }
    for (const queryKey of [
      COMMUNITY_KEY,
      CONVERSATIONS_KEY,
      NOTIFICATIONS_KEY,
    ]) {
      queryClient.invalidateQueries({ queryKey });
    }
  };
}

/**
 * Like `useRemoveMemberFromCaches`, with the member's cards. Call its function after a `not_found`
 * about the member: a stranger's block sends no event, because that would announce it.
 */
export function useRemoveUnavailableMember(): (memberId: string) => void {
  const queryClient = useQueryClient();
  const persister = useQueryPersister();
  const removeMemberFromCaches = useRemoveMemberFromCaches();

  return memberId => {
    const queryKey = MEMBER_CARDS_KEY;
    removeCachedItems<MemberCard>(
      queryClient,
      queryKey,
      card => card.id === memberId,
    );
    persister.removeQueries({ queryKey });
    queryClient.invalidateQueries({ queryKey });
    removeMemberFromCaches(memberId);
  };
}
