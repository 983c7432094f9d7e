import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu } from '../../../api';
import {
  ChecklistCard,
  type ChecklistStep,
} from '../../../components/ChecklistCard';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { findSnackItem } from '../../../menu/menuEntries';
import { findIncompleteGroup, hasEnoughComponents } from '../snackSetup';

export function SnackSetupCard({ menu }: { menu: Menu }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { branchId, categories, componentGroups } = menu;
  const incompleteGroup = findIncompleteGroup(menu);
  const hasCategory = categories.length > 0;
  const hasGroup = componentGroups.length > 0;

  const steps: ChecklistStep[] = [
    {
      title: t('menuAdmin.snack.categoryStep'),
      description: t('menuAdmin.snack.categoryHint'),
      isDone: hasCategory,
      onPress: () => navigation.navigate('CategoryForm', { branchId }),
    },
    {
      title: t('menuAdmin.snack.baseItemStep'),
      description: t('menuAdmin.snack.baseItemHint'),
      isDone: findSnackItem(menu) !== undefined,
      isBlocked: !hasCategory,
      onPress: () =>
        navigation.navigate('ItemForm', {
          branchId,
          categoryId: categories[0]?.id,
          isConfigurable: true,
        }),
    },
    {
      title: t('menuAdmin.snack.groupStep'),
      description: t('menuAdmin.snack.groupHint'),
      isDone: hasGroup,
      onPress: () => navigation.navigate('ComponentGroupForm', { branchId }),
    },
    {
      title: t('menuAdmin.snack.componentStep'),
      description: incompleteGroup
        ? t('menuAdmin.snack.incompleteGroup', {
            name: incompleteGroup.name,
            count: incompleteGroup.minPick,
          })
        : t('menuAdmin.snack.componentHint'),
      isDone: hasEnoughComponents(menu),
      isBlocked: !hasGroup,
      onPress: () =>
        navigation.navigate('ComponentForm', {
          branchId,
          groupId: incompleteGroup?.id,
        }),
    },
  ];

  return (
    <ChecklistCard title={t('menuAdmin.snack.setupTitle')} steps={steps} />
  );
}
