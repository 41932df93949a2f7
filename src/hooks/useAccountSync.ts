import { useQueryClient } from '@tanstack/react-query';
import { CURRENT_USER_KEY } from '../api/queryClient';
import { useSocketEvent } from './useSocketEvent';

/** Refetches the member's own account and profile when staff may have changed them. */
export function useAccountSync(): void {
  const queryClient = useQueryClient();

  function refetchAccount(): void {
    queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY });
  }

  useSocketEvent('connect', refetchAccount);
  useSocketEvent('account.updated', refetchAccount);
}
