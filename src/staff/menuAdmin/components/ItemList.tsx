import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu } from '../../../api';
import type { ButtonProps } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RecordList } from '../../../components/RecordList';
import type { RefreshHandler } from '../../../components/useRefreshControl';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { searchCategories } from '../../../menu/menuEntries';
import type { AvailabilityEditor } from '../useAvailabilityEditor';
import { AddSectionButton } from './AddSectionButton';
import { EditableSectionHeader } from './EditableSectionHeader';
import { ProductRow } from './ProductRow';

export interface ProductListProps {
  menu: Menu;
  search: string;
  editor: AvailabilityEditor;
  onRefresh: RefreshHandler;
}

export function ItemList({
  menu,
  search,
  editor,
  onRefresh,
}: ProductListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { branchId } = menu;
  const categories = useMemo(
    () =>
      search ? searchCategories(menu.categories, search) : menu.categories,
    [menu, search],
  );

  const sections = categories.map(category => ({
    id: category.id,
    entries: category.items,
    header: (
      <EditableSectionHeader
        name={category.name}
        onEdit={() =>
          navigation.navigate('CategoryForm', {
            branchId,
            categoryId: category.id,
          })
        }
      />
    ),
    emptyRow: (
      <ListRow
        icon="add"
        title={t('menuAdmin.item.addFirst')}
        onPress={() =>
          navigation.navigate('ItemForm', { branchId, categoryId: category.id })
        }
      />
    ),
  }));

  const addCategoryAction: ButtonProps = {
    label: t('menuAdmin.category.newTitle'),
    icon: 'add',
    onPress: () => navigation.navigate('CategoryForm', { branchId }),
  };

  const addAction = {
    label: t('menuAdmin.item.add'),
    accessibilityLabel: t('menuAdmin.item.newTitle'),
    onPress: () => navigation.navigate('ItemForm', { branchId }),
  };

  return (
    <RecordList
      sections={sections}
      search={search}
      renderRow={item => (
        <ProductRow branchId={branchId} product={item} editor={editor} />
      )}
      onRefresh={onRefresh}
      ListFooterComponent={<AddSectionButton {...addCategoryAction} />}
      addAction={editor.soldOutProduct ? undefined : addAction}
      emptyState={{
        illustration: 'paper-bag-empty',
        title: t('menuAdmin.emptyTitle'),
        message: t('menuAdmin.emptyMessage'),
        action: addCategoryAction,
      }}
    />
  );
}
