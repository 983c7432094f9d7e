import { useEffect } from 'react';
import type { QueryState } from '../api';
import { useStackNavigation } from '../components/useStackNavigation';

/** Refetches when the screen becomes visible again. A tab or a covered screen stays mounted, and no event reports these changes. */
export function useRefetchOnFocus({ refetch }: QueryState<unknown>): void {
  const navigation = useStackNavigation();
  useEffect(
    () => navigation.addListener('focus', () => void refetch()),
    [navigation, refetch],
  );
}
