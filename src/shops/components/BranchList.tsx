import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import type { Branch, QueryState } from '../../api';
import { List } from '../../components/List';
import { QueryContent } from '../../components/QueryContent';
import { radii } from '../../theme';
import {
  emptyBranchFilter,
  sortByDistance,
  sortOpenFirst,
  type BranchFilter,
} from '../branchFilter';
import { useDistanceOrder } from '../useDistanceOrder';
import type { FavoriteBranches } from '../useFavoriteBranches';
import { BranchCard, BranchListSkeleton } from './BranchCard';
import { BranchFilterChips } from './BranchFilterChips';
import { EmptyBranchList } from './EmptyBranchList';
import { RecommendCard } from './RecommendCard';
import { ShopCategories } from './ShopCategories';

const AnimatedList = Animated.createAnimatedComponent(List<Branch>);

/** Keeps the indicator below the categories. */
const refreshIndicatorOffset = 116;
/** The window height that fits an empty state below the categories. */
const minHeightForEmptyState = 830;

interface BranchListProps {
  townQuery: QueryState<{ data: Branch[] }>;
  /** The branches that match `filter`. */
  branches: Branch[];
  favorites: FavoriteBranches;
  filter: BranchFilter;
  onFilterChange: (change: Partial<BranchFilter>) => void;
  bottomClearance: number;
}

export function BranchList({
  townQuery,
  branches,
  favorites,
  filter,
  onFilterChange,
  bottomClearance,
}: BranchListProps): ReactNode {
  const listRef = useRef<FlashListRef<Branch>>(null);
  const isWindowShort = useWindowDimensions().height < minHeightForEmptyState;
  const distanceOrder = useDistanceOrder();
  const { position } = distanceOrder;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });

  const listQuery =
    filter.isFavoritesOnly && favorites.query ? favorites.query : townQuery;
  const hasFailed = townQuery.error && !townQuery.data;
  const hasNoMatch = townQuery.data && branches.length === 0;
  // Leaves room for search results above the keyboard, and for the button of an empty or error state.
  const needsRoom = filter.search !== '' || (hasNoMatch && isWindowShort);
  const areCategoriesHidden =
    hasFailed || (needsRoom && filter.category === 'all');

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter.search]);

  return (
    <View style={styles.container}>
      <AnimatedList
        ref={listRef}
        data={
          position
            ? sortByDistance(branches, position)
            : sortOpenFirst(branches)
        }
        keyExtractor={branch => branch.id}
        renderItem={({ item: branch }) => (
          <BranchCard
            branch={branch}
            favorites={favorites}
            position={position}
          />
        )}
        ListHeaderComponent={
          <>
            {areCategoriesHidden ? (
              <View style={styles.headerOverlap} />
            ) : (
              <ShopCategories
                value={filter.category}
                onChange={category => onFilterChange({ category })}
                scrollOffset={scrollOffset}
              />
            )}
            {townQuery.data && (
              <BranchFilterChips
                filter={filter}
                onChange={onFilterChange}
                distanceOrder={distanceOrder}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <QueryContent query={listQuery} skeleton={<BranchListSkeleton />}>
            {() => (
              <EmptyBranchList
                townBranches={townQuery.data?.data ?? []}
                hasFavorites={favorites.branches.length > 0}
                filter={filter}
                onResetFilter={() => onFilterChange(emptyBranchFilter)}
              />
            )}
          </QueryContent>
        }
        ListFooterComponent={branches.length > 0 ? RecommendCard : null}
        onScroll={handleScroll}
        onRefresh={listQuery.refetch}
        progressViewOffset={refreshIndicatorOffset}
        bottomClearance={bottomClearance}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Starts under the header's rounded corners.
  container: { flex: 1, marginTop: -radii.sheet },
  headerOverlap: { height: radii.sheet },
  content: { paddingTop: 0, paddingHorizontal: 0 },
});
