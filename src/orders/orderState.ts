import type { Order, OrderMode, OrderStatus } from '../api';

const maxStepCount = 4;

const statusPaths: Record<OrderMode, OrderStatus[]> = {
  pickup: ['paid', 'accepted', 'ready', 'collected'],
  delivery: ['paid', 'accepted', 'out_for_delivery', 'delivered'],
};

const openStatuses: OrderStatus[] = [
  'paid',
  'accepted',
  'ready',
  'out_for_delivery',
];

export interface TimelineStep {
  status: OrderStatus;
  /** Absent for a step that lies ahead. */
  reachedAt?: string;
}

export function isOpenOrder({ status }: Pick<Order, 'status'>): boolean {
  return openStatuses.includes(status);
}

export function isAbortedStatus(status: OrderStatus): boolean {
  return status === 'refunded' || status === 'cancelled';
}

/** Returns the pickup code while the counter can still ask for it. */
export function getUsablePickupCode(order: Order): string | undefined {
  return order.mode === 'pickup' && isOpenOrder(order)
    ? order.pickupCode
    : undefined;
}

/** A refunded or uncollected order shows the last steps that it reached, then its end. */
export function listTimelineSteps({
  mode,
  status,
  events,
}: Order): TimelineStep[] {
  function buildStep(stepStatus: OrderStatus): TimelineStep {
    return {
      status: stepStatus,
      reachedAt: events.find(event => event.status === stepStatus)?.createdAt,
    };
  }

  const steps = statusPaths[mode].map(buildStep);
  if (!isAbortedStatus(status)) {
    return steps;
  }
  return [...steps.filter(step => step.reachedAt), buildStep(status)].slice(
    -maxStepCount,
  );
}
