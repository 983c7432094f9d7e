import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits, useAcceptInvitationMutation } from '../../api';
import { Button } from '../../components/Button';
import { getErrorText } from '../../components/errorText';
import { FormTextField } from '../../components/form/FormTextField';
import { createLengthValidator } from '../../components/form/validators';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import type { SheetState } from './SheetRow';

const validateCode = createLengthValidator(limits.TypedCode);

export function InvitationSheet({ isOpen, onClose }: SheetState): ReactNode {
  const { t } = useTranslation();
  const [acceptInvitation, { isLoading }] = useAcceptInvitationMutation();
  const form = useForm({ defaultValues: { code: '' } });

  const submitForm = form.handleSubmit(async ({ code }) => {
    const { error } = await acceptInvitation({
      codeEntry: { code: code.trim() },
    });
    if (error) {
      form.setError('code', { message: getErrorText(error) });
      return;
    }
    form.reset();
    onClose();
    showToast(t('profile.invitation.accepted'));
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('profile.invitation.title')}
      footer={
        <Button
          label={t('profile.invitation.submit')}
          isBusy={isLoading}
          onPress={submitForm}
        />
      }
    >
      <Text color="textSecondary">{t('profile.invitation.message')}</Text>
      <FormTextField
        form={form}
        name="code"
        validate={validateCode}
        label={t('profile.invitation.code')}
        hint={t('profile.invitation.hint')}
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
