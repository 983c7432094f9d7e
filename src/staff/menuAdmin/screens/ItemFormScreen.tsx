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
import {
  getOnlyId,
  toFieldOptions,
} from '../../../components/form/fieldOptions';
import { FormImageField } from '../../../components/form/FormImageField';
import { FormSegmentedField } from '../../../components/form/FormSegmentedField';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { RecordFormScreen } from '../../../components/form/RecordFormScreen';
import { RecordLoader } from '../../../components/form/RecordLoader';
import {
  validateDescription,
  validateName,
  validatePrice,
} from '../../../components/form/validators';
import { Notice } from '../../../components/Notice';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { useMenu } from '../../../store/cachedQueries';
import type { ScreenProps, StackParams } from '../../../types/navigation';
import { FoodSection } from '../components/FoodSection';
import { ItemDetailsSection } from '../components/ItemDetailsSection';
import { toItemFields, toItemValues } from '../itemValues';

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
  const navigation = useStackNavigation();
  const categories = useMenu(branchId).data?.categories;
  const form = useForm({
    defaultValues: toItemValues(item, categoryId ?? getOnlyId(categories)),
  });
  const [createItem] = useCreateItemMutation();
  const [updateItem] = useUpdateItemMutation();
  const [deleteItem] = useDeleteItemMutation();

  return (
    <RecordFormScreen
      record={item}
      keyPrefix="menuAdmin.item"
      deleteMessage={t(
        isConfigurable
          ? 'menuAdmin.snack.deleteMessage'
          : 'menuAdmin.deleteProductMessage',
      )}
      form={form}
      toFields={toItemFields}
      onCreate={fields =>
        createItem({ newItem: { ...fields, isConfigurable } })
      }
      onUpdate={(id, itemPatch) => updateItem({ id, itemPatch })}
      onDelete={deleteItem}
    >
      {isConfigurable && (
        <Notice tone="primary" message={t('menuAdmin.snack.baseItemNotice')} />
      )}
      <Card gap="lg">
        <FormImageField form={form} name="image" />
        <FormTextField
          form={form}
          name="name"
          nextField="price"
          validate={validateName}
          label={t('forms.name')}
          placeholder={
            isConfigurable ? t('menuAdmin.snack.namePlaceholder') : undefined
          }
        />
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
      <Card gap="lg">
        <FormSelectField
          form={form}
          name="categoryId"
          label={t('menuAdmin.item.category')}
          options={toFieldOptions(categories)}
          addAction={{
            label: t('menuAdmin.category.newTitle'),
            onPress: () => navigation.navigate('CategoryForm', { branchId }),
          }}
        />
        <FormTextField
          form={form}
          name="description"
          isOptional
          multiline
          validate={validateDescription}
          label={t('forms.description')}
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
    </RecordFormScreen>
  );
}
