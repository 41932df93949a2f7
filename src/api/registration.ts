import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccountStorage } from '../context/AccountScope';
import { useApiClient } from '../context/ServicesContext';
import type { CurrentUser } from './account';
import { hasErrorCode } from './ApiError';
import { CURRENT_USER_KEY } from './queryClient';
import type { Schemas } from './types';

export type RegistrationAnswers = Omit<
  Schemas['Registration'],
  'has_accepted_terms' | 'has_accepted_privacy' | 'is_not_high_school_student'
> & { is_not_high_school_student: boolean };

export type RegistrationDraft = Partial<RegistrationAnswers>;

const DRAFT_STORAGE_KEY = 'registrationDraft';

/** Loads the answers of an interrupted registration. An unreadable draft is empty. */
export function useRegistrationDraft(): UseQueryResult<RegistrationDraft> {
  const storage = useAccountStorage();
  return useQuery({
    queryKey: ['registrationDraft'],
    queryFn: () =>
      storage
        .getItem(DRAFT_STORAGE_KEY)
        .then((json): RegistrationDraft => JSON.parse(json ?? '{}'))
        .catch(() => ({})),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useSaveRegistrationDraft(): (
  draft: RegistrationDraft,
) => Promise<void> {
  const storage = useAccountStorage();
  return useCallback(
    draft => storage.setItem(DRAFT_STORAGE_KEY, JSON.stringify(draft)),
    [storage],
  );
}

export function useRegisterMember(): UseMutationResult<
  CurrentUser,
  Error,
  RegistrationAnswers
> {
  const api = useApiClient();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(answers) {
      // Welcome requests no sign-in code without both consents.
      const body = {
        ...answers,
        has_accepted_terms: true,
        has_accepted_privacy: true,
      } as Schemas['Registration'];
      try {
        return await api.post('/me', { body });
      } catch (error) {
        // An earlier request succeeded, but its response was lost.
        if (hasErrorCode(error, 'already_registered')) {
          return api.get('/me');
        }
        throw error;
      }
    },
    async onSuccess(user) {
      queryClient.setQueryData(CURRENT_USER_KEY, user);
      await storage.removeItem(DRAFT_STORAGE_KEY);
    },
  });
}
