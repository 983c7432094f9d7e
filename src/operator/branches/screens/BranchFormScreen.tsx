import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateBranchMutation,
  useDeleteBranchMutation,
  useGetBranchQuery,
  useListShopsQuery,
  useUpdateBranchMutation,
  type Branch,
  type NewBranch,
} from '../../../api';
import { Card } from '../../../components/Card';
import { getOnlyId } from '../../../components/form/fieldOptions';
import type { FormOutcome } from '../../../components/form/FormScreen';
import { FormToggleField } from '../../../components/form/FormToggleField';
import { RecordFormScreen } from '../../../components/form/RecordFormScreen';
import { RecordLoader } from '../../../components/form/RecordLoader';
import type { MutationResult } from '../../../components/form/types';
import { useStackNavigation } from '../../../components/useStackNavigation';
import type { ScreenProps } from '../../../types/navigation';
import { toBranchFields, toBranchValues } from '../branchValues';
import {
  DeliverySection,
  HoursSection,
  IdentitySection,
  LocationSection,
} from '../components/BranchFormSections';

export function BranchFormScreen({
  route,
}: ScreenProps<'BranchForm'>): ReactNode {
  const { branchId } = route.params;
  const query = useGetBranchQuery(branchId ? { id: branchId } : skipToken);
  return (
    <RecordLoader
      id={branchId}
      query={query}
      records={query.data && [query.data]}
    >
      {branch => <BranchForm branch={branch} />}
    </RecordLoader>
  );
}

function BranchForm({ branch }: { branch?: Branch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const shops = useListShopsQuery().data?.data;
  const form = useForm({
    defaultValues: toBranchValues(branch, getOnlyId(shops)),
  });
  const [createdBranchId, setCreatedBranchId] = useState<string>();
  const [createBranch] = useCreateBranchMutation();
  const [updateBranch] = useUpdateBranchMutation();
  const [deleteBranch] = useDeleteBranchMutation();

  async function addBranch(newBranch: NewBranch): Promise<MutationResult> {
    const result = await createBranch({ newBranch });
    setCreatedBranchId(result.data?.id);
    return result;
  }

  function leaveScreen(outcome: FormOutcome): void {
    if (outcome === 'deleted') {
      navigation.popToTop();
    } else if (createdBranchId) {
      navigation.replace('BranchDetail', { branchId: createdBranchId });
    } else {
      navigation.goBack();
    }
  }

  return (
    <RecordFormScreen
      record={branch}
      keyPrefix="operator.branch"
      deleteMessage={t('operator.branch.deleteMessage')}
      form={form}
      toFields={toBranchFields}
      onCreate={addBranch}
      onUpdate={(id, branchPatch) => updateBranch({ id, branchPatch })}
      onDelete={deleteBranch}
      onFinish={leaveScreen}
    >
      <IdentitySection form={form} />
      <LocationSection form={form} />
      <HoursSection form={form} isNewBranch={!branch} />
      <DeliverySection form={form} />
      <Card>
        <FormToggleField
          form={form}
          name="active"
          label={t('operator.active')}
          hint={t('operator.branch.activeHint')}
        />
      </Card>
    </RecordFormScreen>
  );
}
