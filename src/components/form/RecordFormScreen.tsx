import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getChangedFields } from './changedFields';
import { createDeletion, type DeleteRecord } from './createDeletion';
import { FormScreen, type FormOutcome, type SubmitResult } from './FormScreen';

interface RecordFormScreenProps<Values extends FieldValues, Fields> {
  /** Undefined while the form creates its record. */
  record: { id: string; name: string } | undefined;
  /** The parent of the text keys `newTitle`, `editTitle` and `delete`. */
  keyPrefix:
    | `operator.${'town' | 'shop' | 'branch' | 'reward' | 'recommendation'}`
    | `menuAdmin.${'category' | 'item' | 'group' | 'component'}`;
  deleteMessage: string;
  form: UseFormReturn<Values>;
  toFields: (values: Values) => Fields;
  onCreate: (fields: Fields) => SubmitResult;
  onUpdate: (id: string, changedFields: Partial<Fields>) => SubmitResult;
  onDelete: DeleteRecord;
  onFinish?: (outcome: FormOutcome) => void;
  children: ReactNode;
}

/** A `FormScreen` that creates, updates or deletes one record. */
export function RecordFormScreen<
  Values extends FieldValues,
  Fields extends object,
>({
  record,
  keyPrefix,
  deleteMessage,
  form,
  toFields,
  onCreate,
  onUpdate,
  onDelete,
  ...screenProps
}: RecordFormScreenProps<Values, Fields>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormScreen
      title={t(`${keyPrefix}.${record ? 'editTitle' : 'newTitle'}`)}
      form={form}
      onSubmit={values =>
        record
          ? onUpdate(record.id, getChangedFields(form, toFields))
          : onCreate(toFields(values))
      }
      deletion={createDeletion(record, onDelete, {
        label: t(`${keyPrefix}.delete`),
        confirmMessage: deleteMessage,
      })}
      {...screenProps}
    />
  );
}
