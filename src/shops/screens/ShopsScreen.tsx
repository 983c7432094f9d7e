import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import {
  LiveOrderCard,
  liveOrderCardClearance,
} from '../../orders/components/LiveOrderCard';
import { useOpenOrders } from '../../store/cachedQueries';
import {
  emptyBranchFilter,
  filterBranches,
  type BranchFilter,
} from '../branchFilter';
import { BranchList } from '../components/BranchList';
import { MissingShopState } from '../components/EmptyBranchList';
import { ShopsHeader } from '../components/ShopsHeader';
import { useFavoriteBranches } from '../useFavoriteBranches';
import { useTownBranches, useTownId } from '../useTown';

/** A window width, divided by the font scale. */
const minWidthForLongPlaceholder = 340;

export function ShopsScreen(): ReactNode {
  const townId = useTownId();
  // The key resets the filter and the scroll position when the town changes.
  return <TownShops key={townId} />;
}

function TownShops(): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < minWidthForLongPlaceholder;
  const branchesQuery = useTownBranches();
  const favorites = useFavoriteBranches();
  const [filter, setFilter] = useState(emptyBranchFilter);
  const hasOpenOrder = Boolean(useOpenOrders().data?.data.length);
  const bottomClearance = hasOpenOrder
    ? liveOrderCardClearance * Math.max(fontScale, 1)
    : 0;
  const branchCount = branchesQuery.data?.data.length;
  const isEmpty = branchCount === 0 && favorites.branches.length === 0;
  const branches = filterBranches(
    branchesQuery.data?.data ?? [],
    favorites.branches,
    filter,
  );
  const hasNoMatch = Boolean(branchCount) && branches.length === 0;

  function changeFilter(change: Partial<BranchFilter>): void {
    setFilter({ ...filter, ...change });
  }

  return (
    <Screen>
      <ShopsHeader hasBranches={Boolean(branchCount)}>
        {!isEmpty && (
          <SearchField
            placeholder={t(isNarrow ? 'shops.searchShort' : 'shops.search')}
            value={filter.search}
            onChangeText={search => changeFilter({ search })}
          />
        )}
      </ShopsHeader>
      {isEmpty ? (
        <View style={[styles.emptyState, { paddingBottom: bottomClearance }]}>
          <MissingShopState />
        </View>
      ) : (
        <BranchList
          townQuery={branchesQuery}
          branches={branches}
          favorites={favorites}
          filter={filter}
          onFilterChange={changeFilter}
          bottomClearance={bottomClearance}
        />
      )}
      {filter.search === '' && !hasNoMatch && <LiveOrderCard />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyState: { flex: 1 },
});
