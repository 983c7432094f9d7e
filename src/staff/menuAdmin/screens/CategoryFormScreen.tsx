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
import { createDeletion } from '../../../components/form/createDeletion';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { RecordLoader } from '../../../components/form/RecordLoader';
import type { MutationResult } from '../../../components/form/types';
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
  const form = useForm({ defaultValues: { name: category?.name ?? '' } });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const templateNames = Object.values(
    t('menuAdmin.category.templates', { returnObjects: true }),
  );
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();
  const [deleteCategory] = useDeleteCategoryMutation();
  const itemCount = category?.items.length ?? 0;

  function saveCategory(values: { name: string }): Promise<MutationResult> {
    const name = values.name.trim();
    return category
      ? updateCategory({ id: category.id, categoryPatch: { name } })
      : createCategory({ newCategory: { branchId, name } });
  }

  return (
    <FormScreen
      title={t(
        category
          ? 'menuAdmin.category.editTitle'
          : 'menuAdmin.category.newTitle',
      )}
      form={form}
      onSubmit={saveCategory}
      deletion={createDeletion(category, deleteCategory, {
        label: t('menuAdmin.category.delete'),
        confirmMessage: t('menuAdmin.category.deleteMessage', {
          count: itemCount,
        }),
      })}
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
    </FormScreen>
  );
}
