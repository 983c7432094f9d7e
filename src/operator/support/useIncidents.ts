import { useIncidentsInfiniteQuery, type Incident } from '../../api';
import { usePagination } from '../../components/usePagination';

const pollingIntervalMs = 60_000;

/** Returns the loaded incidents. They are polled, because no event reports a new one. */
export function useIncidents(): Incident[] {
  const query = useIncidentsInfiniteQuery(undefined, {
    pollingInterval: pollingIntervalMs,
    skipPollingIfUnfocused: true,
  });
  return usePagination(query).entries;
}
