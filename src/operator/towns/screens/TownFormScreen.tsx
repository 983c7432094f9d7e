import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  enumValues,
  useCreateTownMutation,
  useDeleteTownMutation,
  useListAllTownsQuery,
  useUpdateTownMutation,
  type NewTown,
  type Town,
} from '../../../api';
import { Card } from '../../../components/Card';
import { createDeletion } from '../../../components/form/createDeletion';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormToggleField } from '../../../components/form/FormToggleField';
import { RecordLoader } from '../../../components/form/RecordLoader';
import type { MutationResult } from '../../../components/form/types';
import { validateName } from '../../../components/form/validators';
import type { ScreenProps } from '../../../types/navigation';

type TownValues = Required<NewTown>;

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

  function saveTown(values: TownValues): Promise<MutationResult> {
    const fields = { ...values, name: values.name.trim() };
    return town
      ? updateTown({ id: town.id, townPatch: fields })
      : createTown({ newTown: fields });
  }

  return (
    <FormScreen
      title={t(town ? 'operator.town.editTitle' : 'operator.town.newTitle')}
      form={form}
      onSubmit={saveTown}
      deletion={createDeletion(town, deleteTown, {
        label: t('operator.town.delete'),
        confirmMessage: t('operator.town.deleteMessage'),
      })}
    >
      <Card gap="lg">
        <FormTextField
          form={form}
          name="name"
          validate={validateName}
          label={t('forms.name')}
          autoCapitalize="words"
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
    </FormScreen>
  );
}
