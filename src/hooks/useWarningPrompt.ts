import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWarnings, WARNINGS_KEY } from '../api/warnings';
import { navigationRef } from '../navigation/navigationRef';
import { useSocketEvent } from './useSocketEvent';

/** Opens the warnings screen when a warning arrives, and at each start until it is acknowledged. */
export function useWarningPrompt(): void {
  const queryClient = useQueryClient();
  const unacknowledgedId = useWarnings().data?.find(
    warning => warning.acknowledged_at === null,
  )?.id;

  function refetchWarnings(): void {
    queryClient.invalidateQueries({ queryKey: WARNINGS_KEY });
  }

  useSocketEvent('connect', refetchWarnings);
  useSocketEvent('notification.new', ({ kind }) => {
    if (kind === 'warning') {
      refetchWarnings();
    }
  });

  useEffect(() => {
    if (unacknowledgedId !== undefined) {
      navigationRef.navigate('Warnings');
    }
  }, [unacknowledgedId]);
}
