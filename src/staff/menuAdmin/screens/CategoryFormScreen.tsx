import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateCategoryMutation,
  useDeleteCategoryMutation,
  useUpdateCategoryMutation,
  type Category,
} from '../../../api';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/form/FormTextField';
import { RecordFormScreen } from '../../../components/form/RecordFormScreen';
import { RecordLoader } from '../../../components/form/RecordLoader';
import { validateName } from '../../../components/form/validators';
import { useMenu } from '../../../store/cachedQueries';
import type { ScreenProps, StackParams } from '../../../types/navigation';
import { SortCard } from '../components/SortCard';
import { TemplateChips } from '../components/TemplateChips';

export function CategoryFormScreen({
  route,
}: ScreenProps<'CategoryForm'>): ReactNode {
  const query = useMenu(route.params.branchId);
  return (
    <RecordLoader
      id={route.params.categoryId}
      query={query}
      records={query.data?.categories}
    >
      {category => <CategoryForm {...route.params} category={category} />}
    </RecordLoader>
  );
}

function CategoryForm({
  branchId,
  category,
}: StackParams['CategoryForm'] & { category?: Category }): ReactNode {
  const { t } = useTranslation();
  const categories = useMenu(branchId).data?.categories;
  const form = useForm({ defaultValues: { name: category?.name ?? '' } });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const templateNames = Object.values(
    t('menuAdmin.category.templates', { returnObjects: true }),
  );
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();
  const [deleteCategory] = useDeleteCategoryMutation();
  // `category` lacks the items added since the form opened, which a deletion removes too.
  const itemCount =
    categories?.find(({ id }) => id === category?.id)?.items.length ?? 0;

  return (
    <RecordFormScreen
      record={category}
      keyPrefix="menuAdmin.category"
      deleteMessage={t('menuAdmin.category.deleteMessage', {
        count: itemCount,
      })}
      form={form}
      toFields={({ name }) => ({ name: name.trim() })}
      onCreate={({ name }) =>
        createCategory({ newCategory: { branchId, name } })
      }
      onUpdate={(id, categoryPatch) => updateCategory({ id, categoryPatch })}
      onDelete={deleteCategory}
    >
      <Card gap="md">
        <FormTextField
          form={form}
          name="name"
          validate={validateName}
          label={t('forms.name')}
          hint={t('menuAdmin.category.nameHint')}
          enterKeyHint="done"
        />
        {!category && (
          <TemplateChips
            templates={templateNames.map(name => ({ name }))}
            existingRecords={categories}
            selectedName={typedName}
            onSelect={({ name }) =>
              form.setValue('name', name, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        )}
      </Card>
      {itemCount > 1 && (
        <SortCard branchId={branchId} kind="items" parentId={category?.id} />
      )}
    </RecordFormScreen>
  );
}
