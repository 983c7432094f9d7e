import { useState, type ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RequestError } from '../../api';
import { Button, type ButtonVariant } from '../Button';
import { Sheet } from '../Sheet';
import { showErrorToast } from '../Toast';
import { SubmitErrorNotice } from './SubmitErrorNotice';
import type { MutationResult } from './types';

interface FormSheetProps<Values extends FieldValues> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  form: UseFormReturn<Values>;
  /** Sends the valid values. The sheet closes unless the result has an error. */
  onSubmit: (values: Values) => PromiseLike<MutationResult>;
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  /** Receives the function that submits the form, for the return key of the last field. */
  children: (submitForm: () => void) => ReactNode;
}

/** A short form in a sheet. It keeps the input after a failure and asks before discarding it. */
export function FormSheet<Values extends FieldValues>({
  isOpen,
  onClose,
  title,
  form,
  onSubmit,
  submitLabel,
  submitVariant,
  children,
}: FormSheetProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [submitError, setSubmitError] = useState<RequestError>();
  const [lastSubmission, setLastSubmission] = useState<AbortController>();

  function closeSheet(): void {
    lastSubmission?.abort();
    form.reset();
    setSubmitError(undefined);
    onClose();
  }

  async function submitValues(values: Values): Promise<void> {
    const submission = new AbortController();
    setLastSubmission(submission);
    const { error } = await onSubmit(values);
    // A sheet that was closed during the request is hidden, or shows another record by now.
    if (submission.signal.aborted) {
      if (error) {
        showErrorToast(error);
      }
      return;
    }
    if (error) {
      setSubmitError(error);
    } else {
      closeSheet();
    }
  }

  async function submitForm(): Promise<void> {
    if (!isSubmitting) {
      await form.handleSubmit(submitValues)();
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      hasUnsavedChanges={isDirty}
      title={title}
      footer={
        <>
          {submitError && <SubmitErrorNotice error={submitError} />}
          <Button
            label={submitLabel ?? t('common.save')}
            variant={submitVariant}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {children(submitForm)}
    </Sheet>
  );
}
