import { useMemo, type ReactNode } from 'react';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { searchCategories } from '../../../menu/menuEntries';
import { ProductList, type MenuListProps } from './ProductList';

export function ItemList(props: MenuListProps): ReactNode {
  const navigation = useStackNavigation();
  const { menu, search } = props;
  const { branchId } = menu;
  const categories = useMemo(
    () =>
      search ? searchCategories(menu.categories, search) : menu.categories,
    [menu, search],
  );

  return (
    <ProductList
      {...props}
      productKind="item"
      sectionKind="category"
      sections={categories.map(({ id, name, items }) => ({
        id,
        name,
        products: items,
      }))}
      onAddProduct={categoryId =>
        navigation.navigate('ItemForm', { branchId, categoryId })
      }
      onOpenSectionForm={categoryId =>
        navigation.navigate('CategoryForm', { branchId, categoryId })
      }
    />
  );
}
