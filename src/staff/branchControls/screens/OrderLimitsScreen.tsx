import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  limits,
  useUpdateBranchMutation,
  type Branch,
  type BranchPatch,
} from '../../../api';
import { Card } from '../../../components/Card';
import { getChangedFields } from '../../../components/form/changedFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { parseInteger } from '../../../components/form/parseInput';
import { createIntegerValidator } from '../../../components/form/validators';
import type { ScreenProps } from '../../../types/navigation';
import { BranchLoader } from '../components/BranchLoader';

interface OrderLimitsValues {
  prepMinutes: string;
  slotCapacity: string;
  maxAdvanceDays: string;
}

function toBranchPatch(values: OrderLimitsValues): BranchPatch {
  return {
    prepMinutes: parseInteger(values.prepMinutes),
    slotCapacity:
      values.slotCapacity.trim() === ''
        ? null
        : parseInteger(values.slotCapacity),
    maxAdvanceDays: parseInteger(values.maxAdvanceDays),
  };
}

export function OrderLimitsScreen({
  route,
}: ScreenProps<'OrderLimits'>): ReactNode {
  const { t } = useTranslation();
  return (
    <BranchLoader
      branchId={route.params.branchId}
      title={t('branchControls.limits.title')}
    >
      {branch => <OrderLimitsForm branch={branch} />}
    </BranchLoader>
  );
}

function OrderLimitsForm({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation();
  const [updateBranch] = useUpdateBranchMutation();
  const form = useForm<OrderLimitsValues>({
    defaultValues: {
      prepMinutes: String(branch.prepMinutes),
      slotCapacity: String(branch.slotCapacity ?? ''),
      maxAdvanceDays: String(branch.maxAdvanceDays),
    },
  });
  return (
    <FormScreen
      title={t('branchControls.limits.title')}
      subtitle={branch.name}
      form={form}
      onSubmit={() =>
        updateBranch({
          id: branch.id,
          branchPatch: getChangedFields(form, toBranchPatch),
        })
      }
    >
      <Card gap="lg">
        <FormTextField
          form={form}
          name="prepMinutes"
          icon="timer-outline"
          label={t('branchControls.limits.prepMinutes')}
          hint={t('branchControls.limits.prepMinutesHint')}
          suffix={t('branchControls.limits.minutes')}
          inputMode="numeric"
          validate={createIntegerValidator(limits.PrepMinutes)}
          nextField="slotCapacity"
        />
        <FormTextField
          form={form}
          name="slotCapacity"
          icon="people-outline"
          label={t('branchControls.limits.slotCapacity')}
          hint={t('branchControls.limits.slotCapacityHint')}
          placeholder={t('branchControls.limits.unlimited')}
          isOptional
          inputMode="numeric"
          validate={createIntegerValidator(limits.SlotCapacity)}
          nextField="maxAdvanceDays"
        />
        <FormTextField
          form={form}
          name="maxAdvanceDays"
          icon="calendar-outline"
          label={t('branchControls.limits.maxAdvanceDays')}
          hint={t('branchControls.limits.maxAdvanceDaysHint')}
          suffix={t('branchControls.limits.daysAhead')}
          inputMode="numeric"
          validate={createIntegerValidator(limits.MaxAdvanceDays)}
        />
      </Card>
    </FormScreen>
  );
}
