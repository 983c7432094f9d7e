import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useListAllBranchesQuery, type OpeningHours } from '../../../api';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { showErrorToast } from '../../../components/Toast';
import { useDisclosure } from '../../../components/useDisclosure';

interface CopyHoursButtonProps {
  shopId: string;
  onCopy: (openingHours: OpeningHours) => void;
}

/** Offers the opening hours of each branch of `shopId`. Renders nothing when none has any. */
export function CopyHoursButton({
  shopId,
  onCopy,
}: CopyHoursButtonProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [fetchBranch, { isFetching }] = api.endpoints.getBranch.useLazyQuery();
  const sourceBranches = useListAllBranchesQuery().data?.data.filter(
    branch =>
      branch.shopId === shopId &&
      !branch.missingSetupSteps.includes('opening_hours'),
  );
  if (!sourceBranches?.length) {
    return null;
  }

  async function copyHours(branchId: string): Promise<void> {
    const { data, error } = await fetchBranch({ id: branchId });
    if (data && !error) {
      onCopy(data.openingHours);
    } else {
      showErrorToast(error);
    }
  }

  return (
    <>
      <Button
        label={t('operator.branch.copyHours')}
        icon="copy-outline"
        variant="tint"
        size="medium"
        isBusy={isFetching}
        onPress={sheet.open}
      />
      <ActionSheet
        sheet={sheet}
        title={t('operator.branch.copyHours')}
        actions={sourceBranches.map(({ id, name, street, townName }) => ({
          icon: 'storefront-outline',
          title: name,
          subtitle: `${street}, ${townName}`,
          onPress: () => copyHours(id),
        }))}
      />
    </>
  );
}
