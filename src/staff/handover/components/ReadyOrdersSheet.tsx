import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StaffOrder } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import type { Disclosure } from '../../../components/useDisclosure';
import { useFormatters } from '../../../i18n/formatters';
import { spacing } from '../../../theme';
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
    <Sheet
      isOpen={disclosure.isOpen}
      onClose={disclosure.close}
      title={t('handover.withoutCode.chooseTitle')}
    >
      {orders.length === 0 && (
        <Notice tone="neutral" message={t('handover.withoutCode.noneReady')} />
      )}
      <View style={styles.rows}>
        {orders.map(order => (
          <ListRow
            key={order.id}
            icon="bag-handle-outline"
            title={formatOrderTitle(order)}
            subtitle={[
              formatDayAndTime(order.dueAt),
              t('common.itemCount', { count: countRemainingUnits(order) }),
            ].join(' · ')}
            onPress={() => {
              disclosure.close();
              onSelect(order);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md },
});
