import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Branch, SetupStep } from '../../../api';
import { ChecklistCard } from '../../../components/ChecklistCard';
import { Notice } from '../../../components/Notice';
import { useStackNavigation } from '../../../components/useStackNavigation';

/** Every branch needs these. The other steps are listed only while they are missing. */
const basicSteps: SetupStep[] = ['opening_hours', 'menu', 'staff'];

interface BranchSetupCardProps {
  branch: Branch;
  missingSteps: SetupStep[];
}

export function BranchSetupCard({
  branch,
  missingSteps,
}: BranchSetupCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const params = { branchId: branch.id, branchName: branch.name };

  if (missingSteps.length === 0) {
    return <Notice tone="success" message={t('operator.setup.complete')} />;
  }

  const stepHandlers: Record<SetupStep, () => void> = {
    opening_hours: () =>
      navigation.navigate('OpeningHours', { branchId: branch.id }),
    menu: () => navigation.navigate('MenuAdmin', params),
    staff: () => navigation.navigate('Team', params),
    delivery_postcodes: () =>
      navigation.navigate('BranchForm', { branchId: branch.id }),
    branch_active: () =>
      navigation.navigate('BranchForm', { branchId: branch.id }),
    shop_active: () =>
      navigation.navigate('ShopForm', { shopId: branch.shopId }),
    town_active: () =>
      navigation.navigate('TownForm', { townId: branch.townId }),
  };
  const steps = [...new Set([...basicSteps, ...missingSteps])].map(step => ({
    title: t(`operator.setup.${step}.title`),
    description: t(`operator.setup.${step}.hint`),
    isDone: !missingSteps.includes(step),
    onPress: stepHandlers[step],
  }));

  return <ChecklistCard title={t('operator.setup.title')} steps={steps} />;
}
