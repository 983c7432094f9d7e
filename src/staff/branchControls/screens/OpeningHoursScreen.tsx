import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateBranchMutation, type Branch } from '../../../api';
import { getChangedFields } from '../../../components/form/changedFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../../../types/navigation';
import { BranchLoader } from '../components/BranchLoader';
import { OpeningHoursEditor } from '../components/OpeningHoursEditor';

export function OpeningHoursScreen({
  route,
}: ScreenProps<'OpeningHours'>): ReactNode {
  const { t } = useTranslation();
  return (
    <BranchLoader
      branchId={route.params.branchId}
      title={t('branchControls.hours.weekly')}
    >
      {branch => <OpeningHoursForm branch={branch} />}
    </BranchLoader>
  );
}

function OpeningHoursForm({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation();
  const [updateBranch] = useUpdateBranchMutation();
  const form = useForm({
    defaultValues: { openingHours: branch.openingHours },
  });

  // The API replaces the whole week, so the days that were not edited take their latest hours.
  function saveEditedDays(): ReturnType<typeof updateBranch> {
    const editedDays = getChangedFields(form, values => values.openingHours);
    return updateBranch({
      id: branch.id,
      branchPatch: { openingHours: { ...branch.openingHours, ...editedDays } },
    });
  }

  return (
    <FormScreen
      title={t('branchControls.hours.weekly')}
      subtitle={branch.name}
      form={form}
      onSubmit={saveEditedDays}
    >
      <Text color="textSecondary">{t('branchControls.hours.hint')}</Text>
      <Controller
        control={form.control}
        name="openingHours"
        render={({ field }) => (
          <OpeningHoursEditor value={field.value} onChange={field.onChange} />
        )}
      />
    </FormScreen>
  );
}
