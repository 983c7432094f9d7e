import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu } from '../../../api';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { useDisclosure } from '../../../components/useDisclosure';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { listSiblings } from '../sorting';

/** Opens the actions on a menu's categories and component groups. */
export function MenuActionsButton({ menu }: { menu: Menu }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sheet = useDisclosure();
  const { branchId } = menu;

  const sortActions = (['categories', 'component_groups'] as const)
    .filter(kind => listSiblings(menu, kind).length > 1)
    .map((kind): SheetAction => ({
      icon: 'swap-vertical',
      title: t(`menuAdmin.sort.${kind}`),
      onPress: () => navigation.navigate('MenuSort', { branchId, kind }),
    }));

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="onHeader"
        label={t('menuAdmin.actions')}
        onPress={sheet.open}
      />
      <ActionSheet
        sheet={sheet}
        title={t('menuAdmin.actions')}
        actions={[
          {
            icon: 'albums-outline',
            title: t('menuAdmin.category.newTitle'),
            onPress: () => navigation.navigate('CategoryForm', { branchId }),
          },
          {
            icon: 'layers-outline',
            title: t('menuAdmin.group.newTitle'),
            onPress: () =>
              navigation.navigate('ComponentGroupForm', { branchId }),
          },
          ...sortActions,
        ]}
      />
    </>
  );
}
