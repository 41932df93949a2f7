import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { hasErrorCode } from './ApiError';
import { useRemoveUnavailableMember } from './memberRemoval';
import { getMemberKey } from './members';
import type { Schemas } from './types';

export type ReportReason = Schemas['ReportReason'];
export type ReportTargetKind = Schemas['ReportTargetKind'];

/** `memberId` is the member who is reported, or whose content is. */
export function useFileReport(
  memberId: string,
): UseMutationResult<unknown, Error, Schemas['NewReport']> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const removeUnavailableMember = useRemoveUnavailableMember();
  return useMutation({
    mutationFn: body => api.post('/reports', { body }),
    onError(error) {
      if (hasErrorCode(error, 'not_found')) {
        removeUnavailableMember(memberId);
        queryClient.invalidateQueries({ queryKey: getMemberKey(memberId) });
      }
    },
  });
}
