import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Branch, BranchOverview } from '../../../api';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useStackNavigation } from '../../../components/useStackNavigation';

interface BranchLinksProps {
  branch: Branch;
  overview: BranchOverview | undefined;
}

export function BranchLinks({ branch, overview }: BranchLinksProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: branchId, name: branchName } = branch;
  return (
    <RowCard>
      {overview?.itemCount === 0 && (
        <ListRow
          icon="copy-outline"
          title={t('operator.copyMenu.title')}
          subtitle={t('operator.copyMenu.summary')}
          onPress={() =>
            navigation.navigate('CopyMenu', { branchId, branchName })
          }
        />
      )}
      <ListRow
        icon="restaurant-outline"
        title={t('common.tabs.menu')}
        subtitle={
          overview && t('common.itemCount', { count: overview.itemCount })
        }
        onPress={() =>
          navigation.navigate('MenuAdmin', { branchId, branchName })
        }
      />
      <ListRow
        icon="people-outline"
        title={t('operator.team.staff.title')}
        subtitle={
          overview &&
          t('operator.team.staffCount', { count: overview.staffCount })
        }
        onPress={() => navigation.navigate('Team', { branchId, branchName })}
      />
      <ListRow
        icon="list-outline"
        title={t('common.tabs.queue')}
        subtitle={t('operator.branch.queueSummary')}
        onPress={() => navigation.navigate('Queue', { branchId })}
      />
      <ListRow
        icon="options-outline"
        title={t('branchControls.title')}
        subtitle={t('operator.branch.controlsSummary')}
        onPress={() => navigation.navigate('BranchControls', { branchId })}
      />
      <ListRow
        icon="business-outline"
        title={t('operator.shop.label')}
        subtitle={branch.shop.legalName}
        onPress={() =>
          navigation.navigate('ShopForm', { shopId: branch.shopId })
        }
      />
    </RowCard>
  );
}
