import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  enumValues,
  getErrorCode,
  useCreateTownMutation,
  useDeleteTownMutation,
  useListAllTownsQuery,
  useUpdateTownMutation,
  type NewTown,
  type Town,
} from '../../../api';
import { Card } from '../../../components/Card';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormToggleField } from '../../../components/form/FormToggleField';
import { RecordFormScreen } from '../../../components/form/RecordFormScreen';
import { RecordLoader } from '../../../components/form/RecordLoader';
import type { MutationResult } from '../../../components/form/types';
import { validateName } from '../../../components/form/validators';
import type { ScreenProps } from '../../../types/navigation';

type TownValues = Required<NewTown>;

function toTownFields(values: TownValues): NewTown {
  return { ...values, name: values.name.trim() };
}

export function TownFormScreen({ route }: ScreenProps<'TownForm'>): ReactNode {
  const query = useListAllTownsQuery();
  return (
    <RecordLoader
      id={route.params.townId}
      query={query}
      records={query.data?.data}
    >
      {town => <TownForm town={town} />}
    </RecordLoader>
  );
}

function TownForm({ town }: { town?: Town }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<TownValues>({
    defaultValues: {
      name: town?.name ?? '',
      federalState: town?.federalState,
      active: town?.active ?? true,
    },
  });
  const [createTown] = useCreateTownMutation();
  const [updateTown] = useUpdateTownMutation();
  const [deleteTown] = useDeleteTownMutation();

  /** Shows `name_taken` beside the field, where the next edit clears it. */
  function handleNameConflict(
    result: MutationResult,
  ): MutationResult | undefined {
    if (getErrorCode(result.error) !== 'name_taken') {
      return result;
    }
    form.setError('name', { message: t('errors.name_taken') });
    return undefined;
  }

  return (
    <RecordFormScreen
      record={town}
      keyPrefix="operator.town"
      deleteMessage={t('operator.town.deleteMessage')}
      form={form}
      toFields={toTownFields}
      onCreate={newTown => createTown({ newTown }).then(handleNameConflict)}
      onUpdate={(id, townPatch) =>
        updateTown({ id, townPatch }).then(handleNameConflict)
      }
      onDelete={deleteTown}
    >
      <Card gap="lg">
        <FormTextField
          form={form}
          name="name"
          validate={validateName}
          label={t('forms.name')}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <FormSelectField
          form={form}
          name="federalState"
          label={t('operator.town.federalState')}
          hint={t('operator.town.federalStateHint')}
          options={enumValues.FederalState.map(value => ({
            value,
            label: t(`operator.federalStates.${value}`),
          }))}
        />
      </Card>
      <Card>
        <FormToggleField
          form={form}
          name="active"
          label={t('operator.active')}
          hint={t('operator.town.activeHint')}
        />
      </Card>
    </RecordFormScreen>
  );
}
