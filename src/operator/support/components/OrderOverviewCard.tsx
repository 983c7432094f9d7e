import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderHistory } from '../../../api';
import { RowCard } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { callPhoneNumber, openLink } from '../../../components/openLink';
import { OrderStatusBadge } from '../../../components/OrderStatusBadge';
import { SectionHeader } from '../../../components/SectionHeader';
import { Thumbnail } from '../../../components/Thumbnail';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { useFormatters } from '../../../i18n/formatters';
import { DeliveryAddress } from '../../../staff/queue/components/DeliveryAddress';
import { RowDetails } from '../../components/RowDetails';
import { formatSupportTitle, getDisplayStatus } from '../supportText';

export function OrderOverviewCard({
  history,
}: {
  history: OrderHistory;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const navigation = useStackNavigation();
  const { order, branch, customerEmail } = history;
  return (
    <RowCard>
      <Column gap="sm" padding="lg">
        <SectionHeader title={formatSupportTitle(order)} />
        <RowDetails
          text={`${t(`common.orderMode.${order.mode}`)} · ${formatDayAndTime(order.dueAt)}`}
        >
          <OrderStatusBadge status={getDisplayStatus(order)} />
        </RowDetails>
        {order.addressSnapshot && (
          <DeliveryAddress address={order.addressSnapshot} />
        )}
      </Column>
      <ListRow
        title={branch.name}
        subtitle={branch.street}
        leading={<Thumbnail owner={branch} fallback="storefront" size={40} />}
        trailing={
          <IconButton
            icon="call"
            variant="tint"
            label={t('support.callBranch')}
            onPress={() => callPhoneNumber(branch.phone)}
          />
        }
        onPress={() =>
          navigation.navigate('BranchDetail', { branchId: order.branchId })
        }
      />
      {customerEmail !== undefined && (
        <ListRow
          icon="mail-outline"
          title={t('support.writeMail')}
          subtitle={customerEmail}
          onPress={() =>
            openLink(
              `mailto:${customerEmail.split('@').map(encodeURIComponent).join('@')}`,
            )
          }
        />
      )}
    </RowCard>
  );
}
