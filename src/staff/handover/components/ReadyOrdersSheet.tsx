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
  onSelect: (order: StaffOrder) => void;
}

export function ReadyOrdersSheet({
  disclosure,
  orders,
  onSelect,
}: ReadyOrdersSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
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
      {orders.length > 0 ? (
        <Text color="textSecondary">{t('handover.withoutCode.onlyReady')}</Text>
      ) : (
        <Notice tone="info" message={t('handover.withoutCode.noneReady')} />
      )}
    </ActionSheet>
  );
}
