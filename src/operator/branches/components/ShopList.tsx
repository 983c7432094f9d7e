import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListShopsQuery, type Shop, type ShopType } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { RecordList } from '../../../components/RecordList';
import { Thumbnail } from '../../../components/Thumbnail';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { matchesSearch } from '../../../i18n/search';
import { groupIntoSections } from '../../components/groupIntoSections';
import { ActiveBadge, RowDetails } from '../../components/RowDetails';

const illustrationKeys: Record<ShopType, string> = {
  bakery: 'pretzel',
  butcher: 'salami',
};

export function ShopList({ search }: { search: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const shopsQuery = useListShopsQuery();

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
          renderRow={shop => (
            <ListRow
              title={shop.name}
              leading={
                <Thumbnail
                  owner={{ illustrationKey: illustrationKeys[shop.shopType] }}
                  isDimmed={!shop.active}
                  size={52}
                />
              }
              subtitle={
                <RowDetails text={shop.city}>
                  <ActiveBadge isActive={shop.active} />
                </RowDetails>
              }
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
