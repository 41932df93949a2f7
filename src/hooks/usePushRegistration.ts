import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '../context/AdaptersContext';
import { useApiClient } from '../context/ServicesContext';

/** Registers the device's push token, if it has one, and returns whether it did. */
export function usePushRegistration(): boolean {
  const api = useApiClient();
  const { pushTokenSource } = useAdapters();
  const { data } = useQuery({
    queryKey: ['pushRegistration'],
    async queryFn() {
      const pushToken = await pushTokenSource.getPushToken();
      if (pushToken) {
        await api.put('/me/device', { body: pushToken });
      }
      return pushToken !== null;
    },
    staleTime: Infinity,
  });
  return data ?? false;
}
