import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../components/BackButton';
import { GradientHeader } from '../../components/GradientHeader';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useDisclosure } from '../../components/useDisclosure';
import { useMenu } from '../../store/cachedQueries';
import type { ScreenProps } from '../../types/navigation';
import { EmptyMenu } from '../components/EmptyMenu';
import { FoodFilterSheet } from '../components/FoodFilterSheet';
import { MenuList } from '../components/MenuList';
import { HiddenItemsNotice } from '../components/MenuNotices';
import type { MenuEntry } from '../menuEntries';
import { useFilteredMenu } from '../useFilteredMenu';

export function MenuSearchScreen({
  route,
}: ScreenProps<'MenuSearch'>): ReactNode {
  const { t } = useTranslation();
  const { branch } = route.params;
  const listRef = useRef<FlashListRef<MenuEntry>>(null);
  const menuQuery = useMenu(branch.id);
  const filterSheet = useDisclosure();
  const [search, setSearch] = useState('');
  const { entries, itemCount, hiddenItemCount } = useFilteredMenu(
    menuQuery.data,
    useDeferredValue(search),
  );

  function changeSearch(text: string): void {
    setSearch(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <Screen>
      <GradientHeader
        leading={<BackButton variant="onHeader" />}
        title={
          <SearchField
            autoFocus
            placeholder={t('menu.search')}
            value={search}
            onChangeText={changeSearch}
          />
        }
      />
      <QueryContent query={menuQuery}>
        {() => (
          <MenuList
            ref={listRef}
            branch={branch}
            entries={entries}
            ListHeaderComponent={
              itemCount > 0 ? (
                <HiddenItemsNotice
                  count={hiddenItemCount}
                  onOpenFilter={filterSheet.open}
                />
              ) : null
            }
            ListEmptyComponent={
              hiddenItemCount > 0 ? (
                <EmptyMenu
                  cause="noFilterMatch"
                  onPressAction={filterSheet.open}
                />
              ) : (
                <EmptyMenu
                  cause="noSearchMatch"
                  onPressAction={() => changeSearch('')}
                />
              )
            }
          />
        )}
      </QueryContent>
      <FoodFilterSheet
        itemCount={itemCount}
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
      />
    </Screen>
  );
}
