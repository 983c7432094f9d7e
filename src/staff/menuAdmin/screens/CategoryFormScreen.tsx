import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateCategoryMutation,
  useDeleteCategoryMutation,
  useUpdateCategoryMutation,
} from '../../../api';
import { Card } from '../../../components/Card';
import { createDeletion } from '../../../components/form/createDeletion';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import type { MutationResult } from '../../../components/form/types';
import { validateName } from '../../../components/form/validators';
import type { ScreenProps } from '../../../types/navigation';
import { SortCard } from '../components/SortCard';

export function CategoryFormScreen({
  route,
}: ScreenProps<'CategoryForm'>): ReactNode {
  const { t } = useTranslation();
  const { branchId, category } = route.params;
  const form = useForm({ defaultValues: { name: category?.name ?? '' } });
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
      <Card>
        <FormTextField
          form={form}
          name="name"
          validate={validateName}
          label={t('forms.name')}
          hint={t('menuAdmin.category.nameHint')}
          autoFocus={!category}
          enterKeyHint="done"
        />
      </Card>
      {itemCount > 1 && (
        <SortCard branchId={branchId} kind="items" parentId={category?.id} />
      )}
    </FormScreen>
  );
}
