import { useGetQueueQuery, type QueryState, type StaffOrder } from '../../api';

const queuePollingIntervalMs = 30_000;

/** Returns the branch's open orders by due time. Polling covers a lost event. */
export function useQueue(branchId: string): QueryState<StaffOrder[]> {
  return useGetQueueQuery(
    { id: branchId },
    {
      pollingInterval: queuePollingIntervalMs,
      // A refetch that changes no order causes no render.
      selectFromResult: ({ currentData, error, isFetching }) => ({
        data: currentData?.data,
        error,
        isFetching: isFetching && !currentData,
      }),
    },
  );
}
