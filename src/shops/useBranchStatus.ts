import { useTranslation } from 'react-i18next';
import type { Branch } from '../api';
import { useNow } from '../components/useNow';
import { toBerlinTime } from '../i18n/berlinTime';
import { useFormatters } from '../i18n/formatters';

export interface BranchStatus {
  /** "Open until 18:00" */
  label: string;
  tone: 'success' | 'warning';
  /** "ready in 15 min" */
  pickupHint: string;
}

export function useBranchStatus({
  isOpen,
  closesAt,
  nextOpeningAt,
  pausedUntil,
  prepMinutes,
}: Branch): BranchStatus {
  const { t } = useTranslation();
  const { formatTime, formatShortDayAndTime } = useFormatters();
  const nowMs = useNow();
  const scheduledOnlyHint = t('shops.status.scheduledOnly');

  if (!isOpen) {
    return {
      label: nextOpeningAt
        ? t('shops.status.closedUntil', {
            time: formatShortDayAndTime(nextOpeningAt),
          })
        : t('shops.status.closed'),
      tone: 'warning',
      pickupHint: scheduledOnlyHint,
    };
  }
  if (pausedUntil) {
    return {
      label: t('shops.status.pausedUntil', {
        time: formatShortDayAndTime(pausedUntil),
      }),
      tone: 'warning',
      pickupHint: scheduledOnlyHint,
    };
  }
  const isReadyBeforeClosing =
    !closesAt ||
    toBerlinTime(nowMs).add(prepMinutes, 'minutes').isBefore(closesAt);
  return {
    label: closesAt
      ? t('shops.status.openUntil', { time: formatTime(closesAt) })
      : t('shops.status.open'),
    tone: 'success',
    pickupHint: isReadyBeforeClosing
      ? t('shops.status.readyIn', { count: prepMinutes })
      : scheduledOnlyHint,
  };
}
