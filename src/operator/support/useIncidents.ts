import { useIncidentsInfiniteQuery, type Incident } from '../../api';
import { usePagination } from '../../components/usePagination';
import type { RefreshHandler } from '../../components/useRefreshControl';

const pollingIntervalMs = 60_000;

interface LoadedIncidents {
  incidents: Incident[];
  hasNextPage: boolean;
  refetch: RefreshHandler;
}

/** Returns the loaded incidents. They are polled, because no event reports a new one. */
export function useIncidents(): LoadedIncidents {
  const query = useIncidentsInfiniteQuery(undefined, {
    pollingInterval: pollingIntervalMs,
    skipPollingIfUnfocused: true,
  });
  return {
    incidents: usePagination(query).entries,
    hasNextPage: query.hasNextPage,
    refetch: query.refetch,
  };
}
