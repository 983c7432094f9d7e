import { useIncidentsInfiniteQuery, type Incident } from '../../api';
import { usePagination } from '../../components/usePagination';
import type { RefreshHandler } from '../../components/useRefreshControl';
import { pollingOptions } from './pollingOptions';

interface LoadedIncidents {
  incidents: Incident[];
  hasNextPage: boolean;
  refetch: RefreshHandler;
}

/** Returns the incidents of the loaded pages, and polls them. */
export function useIncidents(): LoadedIncidents {
  const query = useIncidentsInfiniteQuery(undefined, pollingOptions);
  return {
    incidents: usePagination(query).entries,
    hasNextPage: query.hasNextPage,
    refetch: query.refetch,
  };
}
