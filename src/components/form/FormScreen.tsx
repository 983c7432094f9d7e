import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RequestError } from '../../api';
import { Button } from '../Button';
import { DiscardDialog } from '../DiscardDialog';
import { DockedBar } from '../DockedBar';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { showToast } from '../Toast';
import { useDisclosure } from '../useDisclosure';
import { DeleteButton, type Deletion } from './DeleteButton';
import { FormContent } from './FormContent';
import { SubmitErrorNotice } from './SubmitErrorNotice';
import type { MutationResult } from './types';

export type FormOutcome = 'saved' | 'deleted';

/** A mutation's result. Undefined keeps the form open without a message. */
export type SubmitResult = PromiseLike<MutationResult | undefined>;

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values>;
  /** Receives valid values only. */
  onSubmit: (values: Values) => SubmitResult;
  submitLabel?: string;
  successMessage?: string;
  /** Leaves the screen after a save or a deletion. Goes back by default. */
  onFinish?: (outcome: FormOutcome) => void;
  deletion?: Deletion;
  children: ReactNode;
}

/** A form that fills a screen. It keeps the input after a failure and asks before discarding it. */
export function FormScreen<Values extends FieldValues>({
  title,
  subtitle,
  form,
  onSubmit,
  submitLabel,
  successMessage,
  onFinish,
  deletion,
  children,
}: FormScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [submitError, setSubmitError] = useState<RequestError>();
  const [outcome, setOutcome] = useState<FormOutcome>();
  const discardDialog = useDisclosure<NavigationAction>();

  usePreventRemove(isDirty && !outcome, ({ data }) =>
    discardDialog.open(data.action),
  );

  // Leaving in an effect lets the render before it switch `usePreventRemove` off.
  const leaveScreen = useEffectEvent(onFinish ?? (() => navigation.goBack()));
  useEffect(() => {
    if (outcome) {
      leaveScreen(outcome);
    }
  }, [outcome]);

  async function submitValues(values: Values): Promise<void> {
    const result = await onSubmit(values);
    setSubmitError(result?.error);
    if (result && !result.error) {
      showToast(successMessage ?? t('common.saved'));
      setOutcome('saved');
    }
  }

  function reportInvalidFields(): void {
    setSubmitError(undefined);
    showToast(t('common.validation.summary'), 'danger');
  }

  function discardChanges(): void {
    if (discardDialog.value) {
      navigation.dispatch(discardDialog.value);
    }
  }

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} />
      <FormContent>
        {children}
        {deletion && (
          <DeleteButton {...deletion} onDeleted={() => setOutcome('deleted')} />
        )}
      </FormContent>
      <DockedBar>
        {submitError && <SubmitErrorNotice error={submitError} />}
        <Button
          label={submitLabel ?? t('common.save')}
          // A tap during the closing transition would create the record again.
          isBusy={isSubmitting || outcome === 'saved'}
          onPress={form.handleSubmit(submitValues, reportInvalidFields)}
        />
      </DockedBar>
      <DiscardDialog
        isOpen={discardDialog.isOpen}
        onDiscard={discardChanges}
        onClose={discardDialog.close}
      />
    </Screen>
  );
}
