import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BranchOverview, Shop } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { Thumbnail } from '../../../components/Thumbnail';
import { ActiveBadge, RowDetails } from '../../components/RowDetails';

interface ShopRowProps {
  shop: Shop;
  /** The shop's branches. The first one provides the image. */
  branches: BranchOverview[];
  onPress: () => void;
}

export function ShopRow({ shop, branches, onPress }: ShopRowProps): ReactNode {
  const { t } = useTranslation();
  const branchCountText = t('operator.branch.count', {
    count: branches.length,
  });
  return (
    <ListRow
      title={shop.name}
      leading={
        <Thumbnail
          owner={branches[0] ?? {}}
          fallback="storefront"
          isDimmed={!shop.active}
          size={52}
        />
      }
      subtitle={
        <RowDetails text={`${shop.city} · ${branchCountText}`}>
          {!shop.active && <ActiveBadge isActive={false} />}
        </RowDetails>
      }
      onPress={onPress}
    />
  );
}
