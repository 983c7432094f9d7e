import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Branch, Menu } from '../../api';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { useDisclosure } from '../../components/useDisclosure';
import type { RefreshHandler } from '../../components/useRefreshControl';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useMenu } from '../../store/cachedQueries';
import { colors, spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { BranchSheet } from '../components/BranchSheet';
import { CategoryChips } from '../components/CategoryChips';
import { EmptyMenu } from '../components/EmptyMenu';
import { FoodFilterSheet } from '../components/FoodFilterSheet';
import { MenuCover } from '../components/MenuCover';
import { MenuList } from '../components/MenuList';
import { HiddenItemsNotice, PriceNotice } from '../components/MenuNotices';
import { MenuTitleBar } from '../components/MenuTitleBar';
import { SnackBanner } from '../components/SnackBanner';
import { findSnackItem } from '../menuEntries';
import { useFilteredMenu } from '../useFilteredMenu';
import { useMenuBranch } from '../useMenuBranch';
import { useMenuHeaderLayout } from '../useMenuHeaderLayout';
import { useMenuScroll } from '../useMenuScroll';

export function MenuScreen({ route }: ScreenProps<'Menu'>): ReactNode {
  const { t } = useTranslation();
  const { branchId } = route.params;
  const branchQuery = useMenuBranch(branchId);
  const menuQuery = useMenu(branchId);
  const failedQuery = [branchQuery, menuQuery].find(
    query => query.error && !query.data,
  );
  if (branchQuery.data && !failedQuery) {
    // The key resets the scroll position when the cart returns here with another `branchId`.
    return (
      <BranchMenu
        key={branchId}
        branch={branchQuery.data}
        menu={menuQuery.data}
        onRefresh={menuQuery.refetch}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={branchQuery.data?.name ?? t('common.tabs.menu')} />
      {failedQuery ? <ErrorState query={failedQuery} /> : <ListSkeleton />}
    </Screen>
  );
}

interface BranchMenuProps {
  branch: Branch;
  /** Undefined while it loads. */
  menu: Menu | undefined;
  onRefresh: RefreshHandler;
}

/** Memoized, because the start and the end of every request render `MenuScreen`. */
const BranchMenu = memo(function BranchMenuContent({
  branch,
  menu,
  onRefresh,
}: BranchMenuProps): ReactNode {
  const { categories, entries, itemCount, hiddenItemCount } =
    useFilteredMenu(menu);
  const navigation = useStackNavigation();
  const layout = useMenuHeaderLayout();
  const {
    listRef,
    handleScroll,
    scrollOffset,
    isCollapsed,
    isPinned,
    activeCategoryId,
    scrollToCategory,
  } = useMenuScroll(entries, layout);
  const branchSheet = useDisclosure();
  const filterSheet = useDisclosure();
  const hasItems = itemCount > 0;

  const categoryChips = hasItems && (
    <View onLayout={layout.measureChips}>
      <CategoryChips
        categories={categories}
        activeCategoryId={activeCategoryId}
        onSelect={scrollToCategory}
        onOpenFilter={filterSheet.open}
      />
    </View>
  );
  const listHeader = (
    <>
      <MenuCover
        branch={branch}
        height={layout.coverHeight}
        scrollOffset={scrollOffset}
        onOpenBranch={branchSheet.open}
        onLayout={layout.measureCover}
      />
      <View style={[styles.chips, isPinned && { height: layout.chipsHeight }]}>
        {!isPinned && categoryChips}
      </View>
      {menu && <SnackBanner menu={menu} />}
      {hasItems && (
        <HiddenItemsNotice
          count={hiddenItemCount}
          onOpenFilter={filterSheet.open}
        />
      )}
    </>
  );

  function renderEmptyList(): ReactElement {
    if (!menu) {
      return <ListSkeleton />;
    }
    if (hiddenItemCount > 0) {
      return (
        <EmptyMenu cause="noFilterMatch" onPressAction={filterSheet.open} />
      );
    }
    if (findSnackItem(menu)) {
      return <PriceNotice />;
    }
    return (
      <EmptyMenu
        cause="noItems"
        onPressAction={() =>
          navigation.popTo('CustomerTabs', { screen: 'Shops' })
        }
      />
    );
  }

  return (
    <Screen>
      <View style={styles.overlay}>
        <MenuTitleBar
          branch={branch}
          scrollOffset={scrollOffset}
          collapseOffset={layout.collapseOffset}
          isCollapsed={isCollapsed}
          onLayout={layout.measureTitleBar}
        />
        {isPinned && categoryChips}
      </View>
      <MenuList
        ref={listRef}
        branch={branch}
        entries={entries}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={hasItems ? PriceNotice : null}
        onScroll={handleScroll}
        onRefresh={onRefresh}
        progressViewOffset={layout.titleBarHeight}
      />
      <BranchSheet
        branch={branch}
        isOpen={branchSheet.isOpen}
        onClose={branchSheet.close}
      />
      <FoodFilterSheet
        itemCount={itemCount}
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
  chips: { minHeight: spacing.lg, backgroundColor: colors.surface },
});
