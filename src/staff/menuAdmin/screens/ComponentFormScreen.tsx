import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateComponentMutation,
  useDeleteComponentMutation,
  useUpdateComponentMutation,
  type Component,
  type NewComponent,
} from '../../../api';
import { Card } from '../../../components/Card';
import { getChangedFields } from '../../../components/form/changedFields';
import { createDeletion } from '../../../components/form/createDeletion';
import { toFieldOptions } from '../../../components/form/fieldOptions';
import { formatPriceInput } from '../../../components/form/formatInput';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormSection } from '../../../components/form/FormSection';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { IllustrationGrid } from '../../../components/form/IllustrationGrid';
import { parseValidPrice } from '../../../components/form/parseInput';
import { RecordLoader } from '../../../components/form/RecordLoader';
import type { MutationResult } from '../../../components/form/types';
import {
  validateName,
  validatePrice,
} from '../../../components/form/validators';
import { useMenu } from '../../../store/cachedQueries';
import { fillingIllustrations, rollTopIllustrations } from '../../../theme';
import type { ScreenProps, StackParams } from '../../../types/navigation';
import { FoodSection } from '../components/FoodSection';
import {
  toFoodDeclaration,
  toFoodValues,
  type FoodValues,
} from '../foodValues';

interface ComponentValues extends FoodValues {
  groupId: string;
  name: string;
  price: string;
  illustrationKey: string | null;
}

const layerIllustrations = { ...rollTopIllustrations, ...fillingIllustrations };

function toComponentFields(values: ComponentValues): NewComponent {
  return {
    ...toFoodDeclaration(values),
    groupId: values.groupId,
    name: values.name.trim(),
    priceCents: parseValidPrice(values.price),
    illustrationKey: values.illustrationKey,
  };
}

export function ComponentFormScreen({
  route,
}: ScreenProps<'ComponentForm'>): ReactNode {
  const query = useMenu(route.params.branchId);
  return (
    <RecordLoader
      id={route.params.componentId}
      query={query}
      records={query.data?.componentGroups.flatMap(group => group.components)}
    >
      {component => <ComponentForm {...route.params} component={component} />}
    </RecordLoader>
  );
}

function ComponentForm({
  branchId,
  groupId = '',
  component,
}: StackParams['ComponentForm'] & { component?: Component }): ReactNode {
  const { t } = useTranslation();
  const groups = useMenu(branchId).data?.componentGroups;
  const form = useForm<ComponentValues>({
    defaultValues: {
      ...toFoodValues(component),
      groupId: component?.groupId ?? groupId,
      name: component?.name ?? '',
      price: formatPriceInput(component?.priceCents),
      illustrationKey: component?.illustrationKey ?? null,
    },
  });
  const [createComponent] = useCreateComponentMutation();
  const [updateComponent] = useUpdateComponentMutation();
  const [deleteComponent] = useDeleteComponentMutation();

  function saveComponent(values: ComponentValues): Promise<MutationResult> {
    return component
      ? updateComponent({
          id: component.id,
          componentPatch: getChangedFields(form, toComponentFields),
        })
      : createComponent({ newComponent: toComponentFields(values) });
  }

  return (
    <FormScreen
      title={t(
        component
          ? 'menuAdmin.component.editTitle'
          : 'menuAdmin.component.newTitle',
      )}
      form={form}
      onSubmit={saveComponent}
      deletion={createDeletion(component, deleteComponent, {
        label: t('menuAdmin.component.delete'),
        confirmMessage: t('menuAdmin.deleteProductMessage'),
      })}
    >
      <Card gap="lg">
        <FormTextField
          form={form}
          name="name"
          nextField="price"
          validate={validateName}
          label={t('forms.name')}
        />
        <FormTextField
          form={form}
          name="price"
          validate={validatePrice}
          label={t('menuAdmin.component.price')}
          hint={t('menuAdmin.component.priceHint')}
          inputMode="decimal"
          suffix="€"
        />
        <FormSelectField
          form={form}
          name="groupId"
          label={t('menuAdmin.component.group')}
          options={toFieldOptions(groups)}
        />
      </Card>
      <FormProvider {...form}>
        <FoodSection description={t('menuAdmin.food.hint')} />
      </FormProvider>
      <FormSection
        title={t('menuAdmin.component.layer')}
        description={t('menuAdmin.component.layerHint')}
      >
        <Controller
          control={form.control}
          name="illustrationKey"
          render={({ field: { value, onChange } }) => (
            <IllustrationGrid
              illustrations={layerIllustrations}
              selectedKey={value}
              onSelect={key => onChange(key === value ? null : key)}
            />
          )}
        />
      </FormSection>
    </FormScreen>
  );
}
