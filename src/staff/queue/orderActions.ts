import type { OrderAction, StaffOrder } from '../../api';
import { countDaysFromNow } from '../../i18n/berlinTime';

const stepActions = [
  'accept',
  'ready',
  'collect',
  'dispatch',
  'deliver',
] satisfies OrderAction[];
export type StepAction = (typeof stepActions)[number];

const secondaryActions = [
  'refund_line',
  'not_collected',
  'reject',
] satisfies OrderAction[];
export type SecondaryAction = (typeof secondaryActions)[number];

export type StatusAction = StepAction | 'not_collected';
export type ConfirmableAction = Exclude<StatusAction, 'accept'>;

export interface StatusChange {
  order: StaffOrder;
  action: ConfirmableAction;
}

/** What the controls of an order card call. One list passes the same functions to all its cards. */
export interface OrderCardHandlers {
  isDoubleTap: () => boolean;
  onConfirmChange: (change: StatusChange) => void;
  onReject: (order: StaffOrder) => void;
  onShowMore: (order: StaffOrder) => void;
}

export function findNextStep(order: StaffOrder): StepAction | undefined {
  return stepActions.find(action => order.allowedActions.includes(action));
}

export function listSecondaryActions(order: StaffOrder): SecondaryAction[] {
  return secondaryActions.filter(action =>
    order.allowedActions.includes(action),
  );
}

/**
 * No step can be undone. After `deliver`, staff can no longer refund. Finishing the order of a
 * later day notifies its customer too early and removes it from the open production totals.
 */
export function needsConfirmation(
  { order, action }: StatusChange,
  nowMs: number,
): boolean {
  return action === 'deliver' || countDaysFromNow(order.dueAt, nowMs) > 0;
}
