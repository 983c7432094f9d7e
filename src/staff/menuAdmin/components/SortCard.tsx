import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useStackNavigation } from '../../../components/useStackNavigation';
import type { StackParams } from '../../../types/navigation';

/** Leads from a category or group to the screen that sorts its entries. */
export function SortCard(params: StackParams['MenuSort']): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <RowCard>
      <ListRow
        icon="swap-vertical"
        title={t(`menuAdmin.sort.${params.kind}`)}
        onPress={() => navigation.navigate('MenuSort', params)}
      />
    </RowCard>
  );
}
