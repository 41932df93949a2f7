import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import type { Schemas } from './types';

export type ReportReason = Schemas['ReportReason'];
export type ReportTargetKind = Schemas['ReportTargetKind'];

export function useFileReport(): UseMutationResult<
  unknown,
  Error,
  Schemas['NewReport']
> {
  const api = useApiClient();
  return useMutation({ mutationFn: body => api.post('/reports', { body }) });
}
