import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation } from '../../api';
import { Button } from '../../components/Button';
import { getErrorText } from '../../components/errorText';
import { FormTextField } from '../../components/form/FormTextField';
import { validateEmail, validateName } from '../../components/form/validators';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/slices/sessionSlice';

interface ContactSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSaved: () => void;
}

export function ContactSheet({
  isOpen,
  onClose,
  onSaved,
}: ContactSheetProps): ReactNode {
  const { t } = useTranslation();
  const profile = useAppSelector(selectProfile);
  const [updateProfile, { error, isLoading }] = useUpdateProfileMutation();
  const form = useForm({
    values: {
      displayName: profile?.displayName ?? '',
      email: profile?.email ?? '',
    },
  });

  const submitForm = form.handleSubmit(async ({ displayName, email }) => {
    const result = await updateProfile({
      profilePatch: { displayName: displayName.trim(), email: email.trim() },
    });
    if (!result.error) {
      onClose();
      onSaved();
    }
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('profile.contact.title')}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isLoading}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        form={form}
        name="displayName"
        nextField="email"
        validate={validateName}
        label={t('profile.contact.name')}
        hint={t('profile.contact.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="email"
        validate={validateEmail}
        label={t('profile.contact.email')}
        hint={t('profile.contact.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {error && <Notice tone="danger" message={getErrorText(error)} />}
    </Sheet>
  );
}
