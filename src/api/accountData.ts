import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useAdapters } from '../context/AdaptersContext';
import { useApiClient, useSession } from '../context/ServicesContext';
import type { SharedFile } from '../device/adapters';

/** Downloads the member's data and photos, and opens them in the share sheet. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const { sharing } = useAdapters();

  async function downloadPhoto({ id }: { id: string }): Promise<SharedFile> {
    const dataUri = await api.getDataUri('/photos/{id}', {
      path: { id },
      query: { size: 'full' },
    });
    return {
      fileName: `photo-${id}.jpg`,
      content: dataUri.slice(dataUri.indexOf(',') + 1),
      encoding: 'base64',
    };
  }

  return useMutation({
    async mutationFn() {
      const data = await api.get('/me/export');
      const photoFiles = await Promise.all(data.photos.map(downloadPhoto));
      await sharing.shareFiles([
        {
          fileName: `yuito-${format(data.exported_at, 'yyyy-MM-dd')}.json`,
          content: JSON.stringify(data, null, 2),
          encoding: 'utf8',
        },
        ...photoFiles,
      ]);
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
