import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAllBranchesQuery, useListShopsQuery } from '../../../api';
import type { ButtonProps } from '../../../components/Button';
import { QueryContent } from '../../../components/QueryContent';
import { RecordList } from '../../../components/RecordList';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { useRefetchOnFocus } from '../../useRefetchOnFocus';
import { createBranchSections } from '../createBranchSections';
import { BranchRow } from './BranchRow';

interface BranchOverviewListProps {
  search: string;
  onClearSearch: () => void;
}

export function BranchOverviewList({
  search,
  onClearSearch,
}: BranchOverviewListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const branchesQuery = useListAllBranchesQuery();
  useRefetchOnFocus(branchesQuery);
  const needsShop = useListShopsQuery().data?.data.length === 0;
  const addShopAction: ButtonProps = {
    label: t('operator.shop.newTitle'),
    icon: 'add',
    onPress: () => navigation.navigate('ShopForm', {}),
  };

  return (
    <QueryContent query={branchesQuery}>
      {({ data: branches }) => (
        <RecordList
          sections={createBranchSections(branches, search)}
          search={search}
          onClearSearch={onClearSearch}
          renderRow={branch => (
            <BranchRow
              branch={branch}
              onPress={() =>
                navigation.navigate('BranchDetail', { branchId: branch.id })
              }
            />
          )}
          onRefresh={branchesQuery.refetch}
          addAction={{
            label: t('operator.branch.label'),
            accessibilityLabel: t('operator.branch.newTitle'),
            onPress: () => navigation.navigate('BranchForm', {}),
          }}
          emptyState={{
            illustration: 'storefront',
            title: t('operator.branch.emptyTitle'),
            message: t(
              needsShop
                ? 'operator.branch.needsShop'
                : 'operator.branch.emptyMessage',
            ),
            action: needsShop ? addShopAction : undefined,
          }}
        />
      )}
    </QueryContent>
  );
}
