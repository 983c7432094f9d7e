import { useEffect, useState } from 'react';
import type { StaffOrder } from '../../api';

export const newStatusDurationMs = 800;

/** Returns true for a moment after the status of an order has changed, on any device. */
export function useHasNewStatus({ id, status }: StaffOrder): boolean {
  const [previous, setPrevious] = useState({ id, status });
  // The list recycles a card for other orders.
  if (previous.id !== id) {
    setPrevious({ id, status });
  }
  const hasNewStatus = previous.status !== status;

  useEffect(() => {
    if (!hasNewStatus) {
      return;
    }
    const timeout = setTimeout(
      () => setPrevious({ id, status }),
      newStatusDurationMs,
    );
    return () => clearTimeout(timeout);
  }, [hasNewStatus, id, status]);

  return hasNewStatus;
}
