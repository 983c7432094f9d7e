import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateComponentMutation,
  useDeleteComponentMutation,
  useUpdateComponentMutation,
  type Component,
} from '../../../api';
import { Card } from '../../../components/Card';
import {
  getOnlyId,
  toFieldOptions,
} from '../../../components/form/fieldOptions';
import { FormSection } from '../../../components/form/FormSection';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { IllustrationGrid } from '../../../components/form/IllustrationGrid';
import { RecordFormScreen } from '../../../components/form/RecordFormScreen';
import { RecordLoader } from '../../../components/form/RecordLoader';
import {
  validateName,
  validatePrice,
} from '../../../components/form/validators';
import { useMenu } from '../../../store/cachedQueries';
import { fillingIllustrations, rollTopIllustrations } from '../../../theme';
import type { ScreenProps, StackParams } from '../../../types/navigation';
import { FoodSection } from '../components/FoodSection';
import { toComponentFields, toComponentValues } from '../componentValues';

const layerIllustrations = { ...rollTopIllustrations, ...fillingIllustrations };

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
  groupId,
  component,
}: StackParams['ComponentForm'] & { component?: Component }): ReactNode {
  const { t } = useTranslation();
  const groups = useMenu(branchId).data?.componentGroups;
  const form = useForm({
    defaultValues: toComponentValues(component, groupId ?? getOnlyId(groups)),
  });
  const [createComponent] = useCreateComponentMutation();
  const [updateComponent] = useUpdateComponentMutation();
  const [deleteComponent] = useDeleteComponentMutation();

  return (
    <RecordFormScreen
      record={component}
      keyPrefix="menuAdmin.component"
      deleteMessage={t('menuAdmin.deleteProductMessage')}
      form={form}
      toFields={toComponentFields}
      onCreate={newComponent => createComponent({ newComponent })}
      onUpdate={(id, componentPatch) => updateComponent({ id, componentPatch })}
      onDelete={deleteComponent}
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
    </RecordFormScreen>
  );
}
