import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffOrder } from '../../../api';
import { ActionSheet } from '../../../components/ActionSheet';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { Disclosure } from '../../../components/useDisclosure';
import { useFormatters } from '../../../i18n/formatters';
import { formatOrderTitle } from '../../queue/orderText';
import { countRemainingUnits } from '../../queue/queueRules';

interface ReadyOrdersSheetProps {
  disclosure: Disclosure;
  orders: StaffOrder[];
  /** The latest request for the queue failed, so `orders` may be incomplete. */
  hasQueueError: boolean;
  onSelect: (order: StaffOrder) => void;
}

export function ReadyOrdersSheet({
  disclosure,
  orders,
  hasQueueError,
  onSelect,
}: ReadyOrdersSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();

  function renderHint(): ReactNode {
    if (hasQueueError) {
      return <Notice tone="danger" message={t('queue.alerts.queueStale')} />;
    }
    if (orders.length === 0) {
      return (
        <Notice tone="info" message={t('handover.withoutCode.noneReady')} />
      );
    }
    return (
      <Text color="textSecondary">{t('handover.withoutCode.onlyReady')}</Text>
    );
  }

  return (
    <ActionSheet
      sheet={disclosure}
      title={t('handover.withoutCode.chooseTitle')}
      actions={orders.map(order => ({
        icon: 'bag-handle-outline',
        title: formatOrderTitle(order),
        subtitle: [
          formatDayAndTime(order.dueAt),
          t('common.itemCount', { count: countRemainingUnits(order) }),
        ].join(' · '),
        onPress: () => onSelect(order),
      }))}
    >
      {renderHint()}
    </ActionSheet>
  );
}
