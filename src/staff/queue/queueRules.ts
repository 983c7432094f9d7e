import type { LocalDate, OrderLine, StaffOrder } from '../../api';
import { toBerlinTime } from '../../i18n/berlinTime';

export const queueFilters = ['new', 'today', 'tomorrow', 'later'] as const;
export type QueueFilter = (typeof queueFilters)[number];
export type QueueGroups = Record<QueueFilter, StaffOrder[]>;

/** A paid order whose refund is pending cannot be accepted, so it counts as answered. */
export function isUnanswered(order: StaffOrder): boolean {
  return order.allowedActions.includes('accept');
}

export function isPacked({ status }: StaffOrder): boolean {
  return status === 'ready' || status === 'out_for_delivery';
}

export function getRemainingQty(line: OrderLine): number {
  return line.qty - line.refundedQty;
}

export function countRemainingUnits(order: StaffOrder): number {
  return order.lines.reduce((sum, line) => sum + getRemainingQty(line), 0);
}

/** One unit must remain: an order with nothing left is rejected, which also refunds the fee. */
export function getMaxRefundQty(order: StaffOrder, line: OrderLine): number {
  return Math.min(getRemainingQty(line), countRemainingUnits(order) - 1);
}

/** Keeps the sequence of `orders`. `today` includes older orders, and `new` spans all days. */
export function groupOrders(
  orders: StaffOrder[],
  today: LocalDate,
): QueueGroups {
  const getDayStartMs = (dayCount: number): number =>
    toBerlinTime(today).add(dayCount, 'days').valueOf();
  const filterByDueTime = (startMs: number, endMs: number): StaffOrder[] =>
    orders.filter(
      ({ dueAt }) => Date.parse(dueAt) >= startMs && Date.parse(dueAt) < endMs,
    );
  return {
    new: orders.filter(isUnanswered),
    today: filterByDueTime(-Infinity, getDayStartMs(1)),
    tomorrow: filterByDueTime(getDayStartMs(1), getDayStartMs(2)),
    later: filterByDueTime(getDayStartMs(2), Infinity),
  };
}
