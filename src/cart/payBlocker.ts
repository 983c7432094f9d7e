import type { ErrorCode, Problem, Quote, RequestError } from '../api';
import { getErrorText } from '../components/errorText';
import { i18n } from '../i18n';

export type PayBlockerFix = 'retry' | 'chooseTime' | 'chooseAddress';

/** Why Pay is disabled, in the customer's language. */
export interface PayBlocker {
  message: string;
  fix?: PayBlockerFix;
}

interface PayConditions {
  isOffline: boolean;
  isCheckingPayment: boolean;
  quote?: Quote;
  error?: RequestError;
}

const addressCodes: ErrorCode[] = ['address_required', 'postcode_not_served'];

const dueTimeCodes: ErrorCode[] = [
  'branch_closed',
  'branch_paused',
  'outside_opening_hours',
  'not_a_slot',
  'pickup_too_soon',
  'delivery_too_soon',
  'item_lead_time',
  'too_far_ahead',
  'slot_full',
  'due_time_required',
];

function findFix({ code }: Problem): PayBlockerFix | undefined {
  if (addressCodes.includes(code)) {
    return 'chooseAddress';
  }
  return dueTimeCodes.includes(code) ? 'chooseTime' : undefined;
}

function countFlaggedLines(problems: Problem[]): number {
  return new Set(problems.flatMap(({ lineIndex }) => lineIndex ?? [])).size;
}

export function findPayBlocker({
  isOffline,
  isCheckingPayment,
  quote,
  error,
}: PayConditions): PayBlocker | undefined {
  if (isCheckingPayment) {
    return { message: i18n.t('errors.payment_pending') };
  }
  if (isOffline) {
    return { message: i18n.t('cart.pay.offline') };
  }
  const problems = quote?.problems ?? [];
  const lineCount = countFlaggedLines(problems);
  if (lineCount > 1) {
    return { message: i18n.t('cart.pay.flaggedLines', { lineCount }) };
  }
  const [problem] = problems;
  if (problem) {
    return { message: i18n.t(`errors.${problem.code}`), fix: findFix(problem) };
  }
  if (!quote && error) {
    return { message: getErrorText(error), fix: 'retry' };
  }
  return undefined;
}
