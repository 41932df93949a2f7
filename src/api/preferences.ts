import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import type { Schemas } from './types';

export type Preferences = Schemas['Preferences'];
type PreferenceChanges = Partial<Preferences>;

const PREFERENCES_KEY = ['preferences'] as const;

export function usePreferences({
  isEnabled = true,
} = {}): UseQueryResult<Preferences> {
  const api = useApiClient();
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: () => api.get('/me/preferences'),
    enabled: isEnabled,
    meta: { persist: true },
  });
}

/** Applies the changes at once and reverts them if the server does not accept them. */
export function useUpdatePreferences(): UseMutationResult<
  Preferences,
  Error,
  PreferenceChanges,
  PreferenceChanges
> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  function applyChanges(changes: PreferenceChanges = {}): void {
    queryClient.setQueryData<Preferences>(
      PREFERENCES_KEY,
      current => current && { ...current, ...changes },
    );
  }

  return useMutation({
    // Mutations of one scope run in order, so the last change wins on the server too.
    scope: { id: 'preferences' },
    mutationFn: changes => api.patch('/me/preferences', { body: changes }),
    async onMutate(changes) {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_KEY });
      const previous = queryClient.getQueryData<Preferences>(PREFERENCES_KEY);
      applyChanges(changes);
      return Object.fromEntries(
        Object.entries(previous ?? {}).filter(([name]) => name in changes),
      );
    },
    onError: (_error, _changes, previousValues) => applyChanges(previousValues),
  });
}
