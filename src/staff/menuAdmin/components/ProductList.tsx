import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Menu } from '../../../api';
import { Button, type ButtonProps } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RecordList } from '../../../components/RecordList';
import type { RefreshHandler } from '../../../components/useRefreshControl';
import { spacing } from '../../../theme';
import type { Product } from '../availability';
import type { AvailabilityEditor } from '../useAvailabilityEditor';
import { EditableSectionHeader } from './EditableSectionHeader';
import { ProductRow } from './ProductRow';

export interface MenuListProps {
  menu: Menu;
  search: string;
  editor: AvailabilityEditor;
  /** Scrolls with the list, above its header. */
  notice: ReactNode;
  onClearSearch: () => void;
  onRefresh: RefreshHandler;
}

interface ProductListProps extends MenuListProps {
  productKind: 'item' | 'component';
  sectionKind: 'category' | 'group';
  /** Their `products` are those that match `search`. */
  sections: {
    id: string;
    name: string;
    detail?: string;
    products: Product[];
  }[];
  header?: ReactNode;
  onAddProduct: (sectionId?: string) => void;
  /** Without `sectionId`, the form creates a section. */
  onOpenSectionForm: (sectionId?: string) => void;
}

/** Lists items by category, or components by group. */
export function ProductList({
  menu,
  search,
  editor,
  notice,
  onClearSearch,
  onRefresh,
  productKind,
  sectionKind,
  sections,
  header,
  onAddProduct,
  onOpenSectionForm,
}: ProductListProps): ReactNode {
  const { t } = useTranslation();

  const recordSections = sections.map(({ id, name, detail, products }) => ({
    id,
    entries: products,
    header: (
      <EditableSectionHeader
        name={name}
        detail={detail}
        onEdit={() => onOpenSectionForm(id)}
      />
    ),
    emptyRow: !search && (
      <ListRow
        icon="add"
        title={t(`menuAdmin.${productKind}.addFirst`)}
        onPress={() => onAddProduct(id)}
      />
    ),
  }));
  const addSectionAction: ButtonProps = {
    label: t(`menuAdmin.${sectionKind}.newTitle`),
    icon: 'add',
    onPress: onOpenSectionForm,
  };
  const addProductAction = {
    label: t(`menuAdmin.${productKind}.add`),
    accessibilityLabel: t(`menuAdmin.${productKind}.newTitle`),
    onPress: onAddProduct,
  };

  return (
    <RecordList
      sections={recordSections}
      search={search}
      onClearSearch={onClearSearch}
      renderRow={product => (
        <ProductRow
          branchId={menu.branchId}
          product={product}
          editor={editor}
        />
      )}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <>
          {notice}
          {!search && header}
        </>
      }
      ListFooterComponent={
        <Button
          {...addSectionAction}
          variant="tint"
          size="medium"
          style={styles.addSectionButton}
        />
      }
      addAction={editor.soldOutProduct ? undefined : addProductAction}
      emptyState={{
        illustration: 'paper-bag-empty',
        title: t('menuAdmin.emptyTitle'),
        message: t('menuAdmin.emptyMessage'),
        action: addSectionAction,
      }}
    />
  );
}

const styles = StyleSheet.create({
  addSectionButton: { marginTop: spacing.lg },
});
