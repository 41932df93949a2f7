import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useAdapters } from '../context/AdaptersContext';
import { useApiClient, useSession } from '../context/ServicesContext';

/** Downloads the member's data and opens it in the share sheet. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const { sharing } = useAdapters();
  return useMutation({
    async mutationFn() {
      const data = await api.get('/me/export');
      await sharing.shareFile({
        fileName: `yuito-${format(data.exported_at, 'yyyy-MM-dd')}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },
  });
}

/** Deletes the account and signs out, which erases its data on the device. */
export function useDeleteAccount(
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const session = useSession();
  return useMutation({
    async mutationFn() {
      await api.delete('/me');
      await session.signOut();
    },
    // Unlike a callback of `mutate`, it also runs after sign-out has unmounted the screen.
    onSuccess: onDeleted,
  });
}
