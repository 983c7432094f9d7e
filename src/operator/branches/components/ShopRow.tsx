import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BranchOverview, Shop } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { Thumbnail } from '../../../components/Thumbnail';
import { ActiveBadge, RowDetails } from '../../components/RowDetails';

interface ShopRowProps {
  shop: Shop;
  /** The shop's branches, once they are loaded. The first one provides the image. */
  branches: BranchOverview[] | undefined;
  onPress: () => void;
}

export function ShopRow({ shop, branches, onPress }: ShopRowProps): ReactNode {
  const { t } = useTranslation();
  const details = branches
    ? `${shop.city} · ${t('operator.branch.count', { count: branches.length })}`
    : shop.city;
  return (
    <ListRow
      title={shop.name}
      leading={
        <Thumbnail
          owner={branches?.[0] ?? {}}
          fallback="storefront"
          isDimmed={!shop.active}
          size={52}
        />
      }
      subtitle={
        <RowDetails text={details}>
          {!shop.active && <ActiveBadge isActive={false} />}
        </RowDetails>
      }
      onPress={onPress}
    />
  );
}
