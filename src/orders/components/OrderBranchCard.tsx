import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../api';
import { RowCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { callPhoneNumber } from '../../components/openLink';
import { Thumbnail } from '../../components/Thumbnail';
import { useFormatters } from '../../i18n/formatters';
import { AddressRow } from '../../profile/components/AddressRow';

export function OrderBranchCard({ order }: { order: Order }): ReactNode {
  const { branch, mode, dueAt, addressSnapshot } = order;
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const dueTime = `${t(`common.orderMode.${mode}`)} ${formatDayAndTime(dueAt)}`;
  return (
    <RowCard>
      <ListRow
        leading={<Thumbnail owner={branch} fallback="storefront" />}
        title={branch.name}
        subtitle={`${branch.street}\n${dueTime}`}
        trailing={
          <IconButton
            icon="call"
            variant="tint"
            label={t('orders.detail.call', { name: branch.name })}
            onPress={() => callPhoneNumber(branch.phone)}
          />
        }
      />
      {addressSnapshot && (
        <AddressRow
          address={addressSnapshot}
          icon={undefined}
          leading={<IconCircle icon="home-outline" size={48} />}
        />
      )}
    </RowCard>
  );
}
