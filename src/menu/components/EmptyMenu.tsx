import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useStackNavigation } from '../../components/useStackNavigation';

interface EmptyMenuProps {
  hasHiddenItems: boolean;
  onOpenFilter: () => void;
}

export function EmptyMenu({
  hasHiddenItems,
  onOpenFilter,
}: EmptyMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (hasHiddenItems) {
    return (
      <EmptyState
        illustration="paper-bag-empty"
        title={t('menu.noMatchTitle')}
        message={t('menu.noFilterMatch')}
        action={{ label: t('menu.filter.edit'), onPress: onOpenFilter }}
      />
    );
  }
  return (
    <EmptyState
      illustration="paper-bag-empty"
      title={t('menu.emptyTitle')}
      message={t('menu.emptyMessage')}
      action={{
        label: t('menu.otherShops'),
        onPress: () => navigation.popTo('CustomerTabs', { screen: 'Shops' }),
      }}
    />
  );
}
