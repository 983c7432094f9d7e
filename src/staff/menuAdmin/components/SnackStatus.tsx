import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Menu } from '../../../api';
import { RowCard } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { findSnackItem } from '../../../menu/menuEntries';
import { spacing } from '../../../theme';
import { findSoldOutGroup, hasEnoughComponents } from '../snackSetup';
import type { AvailabilityEditor } from '../useAvailabilityEditor';
import { ProductRow } from './ProductRow';
import { SnackSetupCard } from './SnackSetupCard';

interface SnackStatusProps {
  menu: Menu;
  editor: AvailabilityEditor;
}

/** Shows the snack's setup checklist until it is complete, and then its base item. */
export function SnackStatus({ menu, editor }: SnackStatusProps): ReactNode {
  const { t } = useTranslation();
  const baseItem = findSnackItem(menu);

  if (!baseItem || !hasEnoughComponents(menu)) {
    return (
      <Column style={styles.container}>
        <SnackSetupCard menu={menu} />
      </Column>
    );
  }

  const soldOutGroup = findSoldOutGroup(menu, editor.getValue);
  return (
    <Column gap="sm" style={styles.container}>
      <RowCard>
        <ProductRow
          branchId={menu.branchId}
          product={baseItem}
          editor={editor}
        />
      </RowCard>
      {soldOutGroup && (
        <Notice
          tone="warning"
          message={t('menuAdmin.snack.soldOutGroup', {
            name: soldOutGroup.name,
          })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
});
