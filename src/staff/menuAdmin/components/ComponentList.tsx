import type { ReactNode } from 'react';
import type { ComponentGroup } from '../../../api';
import { ScrollContent } from '../../../components/ScrollContent';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { i18n } from '../../../i18n';
import { matchesSearch } from '../../../i18n/search';
import { ProductList, type MenuListProps } from './ProductList';
import { SnackSetupCard } from './SnackSetupCard';
import { SnackStatus } from './SnackStatus';

function formatPickLimits({ minPick, maxPick }: ComponentGroup): string {
  return i18n.t(
    minPick === maxPick
      ? 'menuAdmin.group.exactPicks'
      : 'menuAdmin.group.pickRange',
    { minPick, maxPick },
  );
}

export function ComponentList(props: MenuListProps): ReactNode {
  const navigation = useStackNavigation();
  const { menu, search, editor, onRefresh } = props;
  const { branchId } = menu;

  if (menu.componentGroups.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        <SnackSetupCard menu={menu} />
      </ScrollContent>
    );
  }

  return (
    <ProductList
      {...props}
      productKind="component"
      sectionKind="group"
      sections={menu.componentGroups.map(group => ({
        id: group.id,
        name: group.name,
        detail: formatPickLimits(group),
        products: group.components.filter(component =>
          matchesSearch(search, component.name, group.name),
        ),
      }))}
      header={<SnackStatus menu={menu} editor={editor} />}
      onAddProduct={groupId =>
        navigation.navigate('ComponentForm', { branchId, groupId })
      }
      onOpenSectionForm={groupId =>
        navigation.navigate('ComponentGroupForm', { branchId, groupId })
      }
    />
  );
}
