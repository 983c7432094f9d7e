import { useMemo } from 'react';
import type { StaffOrder } from '../../api';
import { isUnanswered } from '../queue/queueRules';
import { useQueue } from '../queue/useQueue';

/** Reads the queue, because events sent while the socket was closed are lost. */
export function useUnansweredOrders(branchId: string): StaffOrder[] {
  const { data: orders } = useQueue(branchId);
  return useMemo(() => orders?.filter(isUnanswered) ?? [], [orders]);
}
