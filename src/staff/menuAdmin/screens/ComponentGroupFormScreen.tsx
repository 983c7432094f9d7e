import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateComponentGroupMutation,
  useDeleteComponentGroupMutation,
  useUpdateComponentGroupMutation,
  type ComponentGroup,
} from '../../../api';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/form/FormTextField';
import { RecordFormScreen } from '../../../components/form/RecordFormScreen';
import { RecordLoader } from '../../../components/form/RecordLoader';
import { validateName } from '../../../components/form/validators';
import { useMenu } from '../../../store/cachedQueries';
import type { ScreenProps, StackParams } from '../../../types/navigation';
import {
  PickLimitsSection,
  type PickLimits,
} from '../components/PickLimitsSection';
import { SortCard } from '../components/SortCard';
import { TemplateChips } from '../components/TemplateChips';

type GroupValues = Pick<ComponentGroup, 'name' | 'minPick' | 'maxPick'>;

const templates = [
  { key: 'bread', minPick: 1, maxPick: 1 },
  { key: 'spread', minPick: 0, maxPick: 1 },
  { key: 'filling', minPick: 1, maxPick: 2 },
  { key: 'extras', minPick: 0, maxPick: 4 },
] as const;

export function ComponentGroupFormScreen({
  route,
}: ScreenProps<'ComponentGroupForm'>): ReactNode {
  const query = useMenu(route.params.branchId);
  return (
    <RecordLoader
      id={route.params.groupId}
      query={query}
      records={query.data?.componentGroups}
    >
      {group => <ComponentGroupForm {...route.params} group={group} />}
    </RecordLoader>
  );
}

function ComponentGroupForm({
  branchId,
  group,
}: StackParams['ComponentGroupForm'] & { group?: ComponentGroup }): ReactNode {
  const { t } = useTranslation();
  const groups = useMenu(branchId).data?.componentGroups;
  const form = useForm<GroupValues>({
    defaultValues: {
      name: group?.name ?? '',
      minPick: group?.minPick ?? 0,
      maxPick: group?.maxPick ?? 1,
    },
  });
  const [name, minPick, maxPick] = useWatch({
    control: form.control,
    name: ['name', 'minPick', 'maxPick'],
  });
  const [createGroup] = useCreateComponentGroupMutation();
  const [updateGroup] = useUpdateComponentGroupMutation();
  const [deleteGroup] = useDeleteComponentGroupMutation();
  // `group` lacks the components added since the form opened, which a deletion removes too.
  const componentCount =
    groups?.find(({ id }) => id === group?.id)?.components.length ?? 0;

  function setPickLimits(pickLimits: PickLimits): void {
    form.setValue('minPick', pickLimits.minPick, { shouldDirty: true });
    form.setValue('maxPick', pickLimits.maxPick, { shouldDirty: true });
  }

  function applyTemplate(template: GroupValues): void {
    form.setValue('name', template.name, {
      shouldDirty: true,
      shouldValidate: true,
    });
    setPickLimits(template);
  }

  return (
    <RecordFormScreen
      record={group}
      keyPrefix="menuAdmin.group"
      deleteMessage={t('menuAdmin.group.deleteMessage', {
        count: componentCount,
      })}
      form={form}
      toFields={values => ({ ...values, name: values.name.trim() })}
      onCreate={fields =>
        createGroup({ newComponentGroup: { ...fields, branchId } })
      }
      onUpdate={(id, componentGroupPatch) =>
        updateGroup({ id, componentGroupPatch })
      }
      onDelete={deleteGroup}
    >
      <Card gap="md">
        <FormTextField
          form={form}
          name="name"
          validate={validateName}
          label={t('forms.name')}
          hint={t('menuAdmin.snack.groupHint')}
          enterKeyHint="done"
        />
        {!group && (
          <TemplateChips
            templates={templates.map(({ key, ...pickLimits }) => ({
              name: t(`menuAdmin.group.templates.${key}`),
              ...pickLimits,
            }))}
            existingRecords={groups}
            selectedName={name}
            onSelect={applyTemplate}
          />
        )}
      </Card>
      <PickLimitsSection
        minPick={minPick}
        maxPick={maxPick}
        onChange={setPickLimits}
      />
      {componentCount > 1 && (
        <SortCard branchId={branchId} kind="components" parentId={group?.id} />
      )}
    </RecordFormScreen>
  );
}
