import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAllBranchesQuery } from '../../../api';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { BranchLoader } from '../../../staff/branchControls/components/BranchLoader';
import type { ScreenProps } from '../../../types/navigation';
import { useRefetchOnFocus } from '../../useRefetchOnFocus';
import { BranchLinks } from '../components/BranchLinks';
import { BranchSetupCard } from '../components/BranchSetupCard';
import { BranchSummaryCard } from '../components/BranchSummaryCard';

export function BranchDetailScreen({
  route,
}: ScreenProps<'BranchDetail'>): ReactNode {
  const { t } = useTranslation();
  const { branchId } = route.params;
  const overviewsQuery = useListAllBranchesQuery();
  useRefetchOnFocus(overviewsQuery);
  const overview = overviewsQuery.data?.data.find(({ id }) => id === branchId);
  const title = t('operator.branch.label');

  return (
    <BranchLoader branchId={branchId} title={title}>
      {(branch, branchQuery) => (
        <Screen>
          <ScreenHeader title={title} />
          <ScrollContent
            onRefresh={() =>
              Promise.all([branchQuery.refetch(), overviewsQuery.refetch()])
            }
          >
            <BranchSummaryCard branch={branch} />
            {overview && (
              <BranchSetupCard
                branch={branch}
                missingSteps={overview.missingSetupSteps}
              />
            )}
            <BranchLinks branch={branch} overview={overview} />
          </ScrollContent>
        </Screen>
      )}
    </BranchLoader>
  );
}
