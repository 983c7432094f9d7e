import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ComponentGroup } from '../../../api';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RecordList } from '../../../components/RecordList';
import { ScrollContent } from '../../../components/ScrollContent';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { i18n } from '../../../i18n';
import { matchesSearch } from '../../../i18n/search';
import { findSnackItem } from '../../../menu/menuEntries';
import { spacing } from '../../../theme';
import { hasEnoughComponents } from '../snackSetup';
import { AddSectionButton } from './AddSectionButton';
import { EditableSectionHeader } from './EditableSectionHeader';
import type { ProductListProps } from './ItemList';
import { ProductRow } from './ProductRow';
import { SnackSetupCard } from './SnackSetupCard';

function formatPickLimits({ minPick, maxPick }: ComponentGroup): string {
  return i18n.t(
    minPick === maxPick
      ? 'menuAdmin.group.exactPicks'
      : 'menuAdmin.group.pickRange',
    { minPick, maxPick },
  );
}

export function ComponentList({
  menu,
  search,
  editor,
  onRefresh,
}: ProductListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { branchId } = menu;

  if (menu.componentGroups.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        <SnackSetupCard menu={menu} />
      </ScrollContent>
    );
  }

  const sections = menu.componentGroups.map(group => ({
    id: group.id,
    entries: group.components.filter(component =>
      matchesSearch(search, component.name, group.name),
    ),
    header: (
      <EditableSectionHeader
        name={group.name}
        detail={formatPickLimits(group)}
        onEdit={() =>
          navigation.navigate('ComponentGroupForm', {
            branchId,
            groupId: group.id,
          })
        }
      />
    ),
    emptyRow: !search && (
      <ListRow
        icon="add"
        title={t('menuAdmin.component.addFirst')}
        onPress={() =>
          navigation.navigate('ComponentForm', { branchId, groupId: group.id })
        }
      />
    ),
  }));

  const baseItem = findSnackItem(menu);
  const header = (
    <View style={styles.header}>
      {baseItem && hasEnoughComponents(menu) ? (
        <RowCard>
          <ProductRow branchId={branchId} product={baseItem} editor={editor} />
        </RowCard>
      ) : (
        <SnackSetupCard menu={menu} />
      )}
    </View>
  );

  const addAction = {
    label: t('menuAdmin.component.add'),
    accessibilityLabel: t('menuAdmin.component.newTitle'),
    onPress: () => navigation.navigate('ComponentForm', { branchId }),
  };

  return (
    <RecordList
      sections={sections}
      search={search}
      renderRow={component => (
        <ProductRow branchId={branchId} product={component} editor={editor} />
      )}
      onRefresh={onRefresh}
      ListHeaderComponent={search ? undefined : header}
      ListFooterComponent={
        <AddSectionButton
          label={t('menuAdmin.group.newTitle')}
          onPress={() =>
            navigation.navigate('ComponentGroupForm', { branchId })
          }
        />
      }
      addAction={editor.soldOutProduct ? undefined : addAction}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
});
