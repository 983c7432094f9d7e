import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useListAllBranchesQuery,
  useListShopsQuery,
  type Shop,
} from '../../../api';
import { QueryContent } from '../../../components/QueryContent';
import { RecordList } from '../../../components/RecordList';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { matchesSearch } from '../../../i18n/search';
import { groupIntoSections } from '../../components/groupIntoSections';
import { ShopRow } from './ShopRow';

interface ShopListProps {
  search: string;
  onClearSearch: () => void;
}

export function ShopList({ search, onClearSearch }: ShopListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const shopsQuery = useListShopsQuery();
  const branches = useListAllBranchesQuery().data?.data;

  function openForm(shop?: Shop): void {
    navigation.navigate('ShopForm', { shopId: shop?.id });
  }

  return (
    <QueryContent query={shopsQuery}>
      {({ data: shops }) => (
        <RecordList
          sections={groupIntoSections(
            shops.filter(({ name, legalName, city }) =>
              matchesSearch(search, name, legalName, city),
            ),
            shop => t(`operator.shop.types.${shop.shopType}`),
          )}
          search={search}
          onClearSearch={onClearSearch}
          renderRow={shop => (
            <ShopRow
              shop={shop}
              branches={branches?.filter(({ shopId }) => shopId === shop.id)}
              onPress={() => openForm(shop)}
            />
          )}
          onRefresh={shopsQuery.refetch}
          addAction={{
            label: t('operator.shop.label'),
            accessibilityLabel: t('operator.shop.newTitle'),
            onPress: openForm,
          }}
          emptyState={{
            illustration: 'storefront',
            title: t('operator.shop.emptyTitle'),
            message: t('operator.shop.emptyMessage'),
          }}
        />
      )}
    </QueryContent>
  );
}
