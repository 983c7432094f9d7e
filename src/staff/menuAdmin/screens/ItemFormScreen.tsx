import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  enumValues,
  useCreateItemMutation,
  useDeleteItemMutation,
  useUpdateItemMutation,
  type Item,
} from '../../../api';
import { Card } from '../../../components/Card';
import { getChangedFields } from '../../../components/form/changedFields';
import { createDeletion } from '../../../components/form/createDeletion';
import { toFieldOptions } from '../../../components/form/fieldOptions';
import { FormImageField } from '../../../components/form/FormImageField';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormSegmentedField } from '../../../components/form/FormSegmentedField';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { RecordLoader } from '../../../components/form/RecordLoader';
import type { MutationResult } from '../../../components/form/types';
import {
  validateDescription,
  validateName,
  validatePrice,
} from '../../../components/form/validators';
import { Notice } from '../../../components/Notice';
import { useMenu } from '../../../store/cachedQueries';
import type { ScreenProps, StackParams } from '../../../types/navigation';
import { FoodSection } from '../components/FoodSection';
import { ItemDetailsSection } from '../components/ItemDetailsSection';
import { toItemFields, toItemValues, type ItemValues } from '../itemValues';

export function ItemFormScreen({ route }: ScreenProps<'ItemForm'>): ReactNode {
  const query = useMenu(route.params.branchId);
  return (
    <RecordLoader
      id={route.params.itemId}
      query={query}
      records={query.data?.categories.flatMap(category => category.items)}
    >
      {item => <ItemForm {...route.params} item={item} />}
    </RecordLoader>
  );
}

function ItemForm({
  branchId,
  categoryId,
  item,
  isConfigurable = item?.isConfigurable,
}: StackParams['ItemForm'] & { item?: Item }): ReactNode {
  const { t } = useTranslation();
  const categories = useMenu(branchId).data?.categories;
  const form = useForm({ defaultValues: toItemValues(item, categoryId) });
  const [createItem] = useCreateItemMutation();
  const [updateItem] = useUpdateItemMutation();
  const [deleteItem] = useDeleteItemMutation();

  function saveItem(values: ItemValues): Promise<MutationResult> {
    return item
      ? updateItem({
          id: item.id,
          itemPatch: getChangedFields(form, toItemFields),
        })
      : createItem({ newItem: { ...toItemFields(values), isConfigurable } });
  }

  return (
    <FormScreen
      title={t(item ? 'menuAdmin.item.editTitle' : 'menuAdmin.item.newTitle')}
      form={form}
      onSubmit={saveItem}
      deletion={createDeletion(item, deleteItem, {
        label: t('menuAdmin.item.delete'),
        confirmMessage: t(
          isConfigurable
            ? 'menuAdmin.snack.deleteMessage'
            : 'menuAdmin.deleteProductMessage',
        ),
      })}
    >
      {isConfigurable && (
        <Notice tone="primary" message={t('menuAdmin.snack.baseItemNotice')} />
      )}
      <Card gap="lg">
        <FormTextField
          form={form}
          name="name"
          nextField="description"
          validate={validateName}
          label={t('forms.name')}
          placeholder={
            isConfigurable ? t('menuAdmin.snack.namePlaceholder') : undefined
          }
        />
        <FormTextField
          form={form}
          name="description"
          isOptional
          multiline
          validate={validateDescription}
          label={t('forms.description')}
        />
        <FormSelectField
          form={form}
          name="categoryId"
          label={t('menuAdmin.item.category')}
          options={toFieldOptions(categories)}
        />
        <FormImageField form={form} name="image" />
      </Card>
      <Card gap="lg">
        <FormTextField
          form={form}
          name="price"
          validate={validatePrice}
          label={t('menuAdmin.item.price')}
          hint={t('menuAdmin.item.priceHint')}
          inputMode="decimal"
          suffix="€"
        />
        <FormSegmentedField
          form={form}
          name="vatPercent"
          label={t('menuAdmin.item.vat')}
          hint={t('menuAdmin.item.vatHint')}
          options={enumValues.VatPercent.map(value => ({
            value,
            label: t('menuAdmin.item.percent', { value }),
          }))}
        />
      </Card>
      <FormProvider {...form}>
        <FoodSection
          description={t(
            isConfigurable ? 'menuAdmin.snack.foodHint' : 'menuAdmin.food.hint',
          )}
        />
      </FormProvider>
      <ItemDetailsSection form={form} />
    </FormScreen>
  );
}
