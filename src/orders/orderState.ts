import type { Order, OrderMode, OrderStatus } from '../api';
import { countDaysFromNow } from '../i18n/berlinTime';

export const maxStepCount = 4;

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
  /** Undefined for a pending step. */
  reachedAt?: string;
}

export function isOpenOrder({ status }: Pick<Order, 'status'>): boolean {
  return openStatuses.includes(status);
}

/** An order with a pending full refund is still open, but the server blocks its handover. */
export function isAwaitingHandover(order: Order): boolean {
  return isOpenOrder(order) && !order.isFullRefundPending;
}

export function isAbortedStatus(status: OrderStatus): boolean {
  return status === 'refunded' || status === 'cancelled';
}

/** Refines the status for the texts in `orders.headline` and `orders.subline`. */
export function getDisplayStatus(
  { status, mode, dueAt, isFullRefundPending }: Order,
  nowMs: number,
): OrderStatus | 'scheduled' | 'undelivered' | 'refunding' {
  if (isFullRefundPending) {
    return 'refunding';
  }
  if (status === 'accepted' && countDaysFromNow(dueAt, nowMs) > 0) {
    return 'scheduled';
  }
  return status === 'cancelled' && mode === 'delivery' ? 'undelivered' : status;
}

/** Returns the pickup code while the counter can still ask for it. */
export function getUsablePickupCode(order: Order): string | undefined {
  return order.mode === 'pickup' && isAwaitingHandover(order)
    ? order.pickupCode
    : undefined;
}

/** A refunded or uncollected order has the last steps that it reached, then its final status. */
export function listTimelineSteps({
  mode,
  status,
  events,
  isFullRefundPending,
}: Order): TimelineStep[] {
  function buildStep(stepStatus: OrderStatus): TimelineStep {
    return {
      status: stepStatus,
      reachedAt: events.find(event => event.status === stepStatus)?.createdAt,
    };
  }

  const steps = statusPaths[mode].map(buildStep);
  const finalStatus = isFullRefundPending ? 'refunded' : status;
  if (!isAbortedStatus(finalStatus)) {
    return steps;
  }
  return [
    ...steps.filter(step => step.reachedAt),
    buildStep(finalStatus),
  ].slice(-maxStepCount);
}
