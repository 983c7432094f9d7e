import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateBranchMutation,
  useDeleteBranchMutation,
  useGetBranchQuery,
  useUpdateBranchMutation,
  type Branch,
} from '../../../api';
import { Card } from '../../../components/Card';
import { getChangedFields } from '../../../components/form/changedFields';
import { createDeletion } from '../../../components/form/createDeletion';
import {
  FormScreen,
  type FormOutcome,
} from '../../../components/form/FormScreen';
import { FormToggleField } from '../../../components/form/FormToggleField';
import { RecordLoader } from '../../../components/form/RecordLoader';
import type { MutationResult } from '../../../components/form/types';
import { useStackNavigation } from '../../../components/useStackNavigation';
import type { ScreenProps } from '../../../types/navigation';
import {
  toBranchFields,
  toBranchValues,
  type BranchValues,
} from '../branchValues';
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
  const form = useForm({ defaultValues: toBranchValues(branch) });
  const [createdBranchId, setCreatedBranchId] = useState<string>();
  const [createBranch] = useCreateBranchMutation();
  const [updateBranch] = useUpdateBranchMutation();
  const [deleteBranch] = useDeleteBranchMutation();

  async function saveBranch(values: BranchValues): Promise<MutationResult> {
    if (branch) {
      return updateBranch({
        id: branch.id,
        branchPatch: getChangedFields(form, toBranchFields),
      });
    }
    const result = await createBranch({ newBranch: toBranchFields(values) });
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
    <FormScreen
      title={t(
        branch ? 'operator.branch.editTitle' : 'operator.branch.newTitle',
      )}
      form={form}
      onSubmit={saveBranch}
      onFinish={leaveScreen}
      deletion={createDeletion(branch, deleteBranch, {
        label: t('operator.branch.delete'),
        confirmMessage: t('operator.branch.deleteMessage'),
      })}
    >
      <IdentitySection form={form} />
      <LocationSection form={form} />
      <HoursSection form={form} />
      <DeliverySection form={form} />
      <Card>
        <FormToggleField
          form={form}
          name="active"
          label={t('operator.active')}
          hint={t('operator.branch.activeHint')}
        />
      </Card>
    </FormScreen>
  );
}
