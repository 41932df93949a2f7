import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAdapters } from '../context/AdaptersContext';
import { useApiClient, useSession } from '../context/ServicesContext';
import { useLanguage } from '../i18n';
import { hasErrorCode } from './ApiError';

export type CodeSubmission = { identifier: string; code: string };

/** Sends a sign-in code to the identifier that is passed to `mutate`. */
export function useRequestSignInCode(): UseMutationResult<
  unknown,
  Error,
  string
> {
  const api = useApiClient();
  const language = useLanguage();
  return useMutation({
    mutationFn: identifier =>
      api.post('/auth/codes', { body: { identifier, language } }),
  });
}

/** Like `useRequestSignInCode`, but a code that was sent less than 30 seconds ago counts as success. */
export function useEnsureSignInCode(): (identifier: string) => Promise<void> {
  const { mutateAsync: requestCode } = useRequestSignInCode();
  return async identifier => {
    try {
      await requestCode(identifier);
    } catch (error) {
      if (!hasErrorCode(error, 'resend_too_soon')) {
        throw error;
      }
    }
  };
}

/** Starts a session, which makes the navigator replace the sign-in screens. */
export function useSignIn(): UseMutationResult<void, Error, CodeSubmission> {
  const api = useApiClient();
  const session = useSession();
  const { systemSettings } = useAdapters();
  const language = useLanguage();
  return useMutation({
    async mutationFn(submission) {
      const tokens = await api.post('/auth/tokens', {
        body: {
          ...submission,
          language,
          device_name: systemSettings.getDeviceName(),
        },
      });
      await session.signIn(tokens);
    },
  });
}
