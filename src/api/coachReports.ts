import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAccountId} from '~/store/accountStore';
import {hasErrorCode} from './apiError';
import {callApi} from './client';
import {getOfflinePersister} from './queryClient';
import type {
  CoachReport,
  CoachReportList,
  CoachReportRequest,
  CoachReportSummary,
} from './schema';

const LIST_KEY = ['coachReports'];
const REPORT_KEY = ['coachReport'];

export function useCoachReports(): UseQueryResult<CoachReportList> {
  const accountId = useAccountId();
  return useQuery({
    queryKey: [...LIST_KEY, accountId],
    queryFn: ({signal}) => callApi('get', '/coach/reports', {signal}),
    persister: getOfflinePersister(),
    // Signing in moves an installation's reports, so its cached list can be out of date at once.
    staleTime: 0,
  });
}

export function useCoachReport(id: string): UseQueryResult<CoachReport> {
  return useQuery({
    queryKey: [...REPORT_KEY, id],
    queryFn: ({signal}) =>
      callApi('get', '/coach/reports/{report_id}', {
        path: {report_id: id},
        signal,
      }),
    persister: getOfflinePersister(),
    // Only a fetch is persisted, so a new report must be fetched to be readable offline.
    staleTime: 0,
  });
}

export function useCreateCoachReport(): UseMutationResult<
  CoachReport,
  Error,
  CoachReportRequest
> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: body => callApi('post', '/coach/reports', {body}),
    onSuccess(report) {
      client.setQueryData([...REPORT_KEY, report.id], report);
    },
    onSettled() {
      client.invalidateQueries({queryKey: LIST_KEY});
    },
  });
}

export function useRenameCoachReport(
  id: string,
): UseMutationResult<CoachReportSummary, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: name =>
      callApi('patch', '/coach/reports/{report_id}', {
        path: {report_id: id},
        body: {name},
      }),
    onSuccess: () =>
      Promise.all([
        client.invalidateQueries({queryKey: LIST_KEY}),
        client.invalidateQueries({queryKey: [...REPORT_KEY, id]}),
      ]),
  });
}

export function useDeleteCoachReport(
  id: string,
): UseMutationResult<void, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => deleteReport(id),
    onSuccess: () => client.invalidateQueries({queryKey: LIST_KEY}),
  });
}

/** A report that another phone has already deleted counts as deleted. */
async function deleteReport(id: string): Promise<void> {
  try {
    await callApi('delete', '/coach/reports/{report_id}', {
      path: {report_id: id},
    });
  } catch (error) {
    if (!hasErrorCode(error, 'report_not_found')) {
      throw error;
    }
  }
}
