import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import type { Branch, QueryState } from '../../api';
import { List } from '../../components/List';
import { QueryContent } from '../../components/QueryContent';
import { useAppSelector } from '../../store/hooks';
import { selectTownId } from '../../store/selectors';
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
import { ShopCategories, shopCategoriesHeight } from './ShopCategories';

const AnimatedList = Animated.createAnimatedComponent(List<Branch>);

interface BranchListProps {
  query: QueryState<{ data: Branch[] }>;
  /** The branches that match `filter`. */
  branches: Branch[];
  favorites: FavoriteBranches;
  filter: BranchFilter;
  onFilterChange: (change: Partial<BranchFilter>) => void;
  bottomClearance: number;
}

export function BranchList({
  query,
  branches,
  favorites,
  filter,
  onFilterChange,
  bottomClearance,
}: BranchListProps): ReactNode {
  const listRef = useRef<FlashListRef<Branch>>(null);
  const townId = useAppSelector(selectTownId);
  const distanceOrder = useDistanceOrder();
  const { position } = distanceOrder;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });

  // Leaves room for the retry button, and for search results above the keyboard.
  const areCategoriesHidden =
    (query.error && !query.data) ||
    (filter.search !== '' && filter.category === 'all');

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter.search, townId]);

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
            {query.data && (
              <BranchFilterChips
                filter={filter}
                onChange={onFilterChange}
                distanceOrder={distanceOrder}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<BranchListSkeleton />}>
            {({ data: townBranches }) => (
              <EmptyBranchList
                townBranches={townBranches}
                hasFavorites={favorites.branches.length > 0}
                filter={filter}
                onResetFilter={() => onFilterChange(emptyBranchFilter)}
              />
            )}
          </QueryContent>
        }
        ListFooterComponent={branches.length > 0 ? RecommendCard : null}
        onScroll={handleScroll}
        onRefresh={query.refetch}
        progressViewOffset={shopCategoriesHeight}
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
