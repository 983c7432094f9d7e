import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation } from '../../api';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import type { MutationResult } from '../../components/form/types';
import { validateEmail, validateName } from '../../components/form/validators';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/slices/sessionSlice';

interface ContactValues {
  displayName: string;
  email: string;
}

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
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm<ContactValues>({
    values: {
      displayName: profile?.displayName ?? '',
      email: profile?.email ?? '',
    },
  });

  async function saveContact({
    displayName,
    email,
  }: ContactValues): Promise<MutationResult> {
    const result = await updateProfile({
      profilePatch: { displayName: displayName.trim(), email: email.trim() },
    });
    if (!result.error) {
      onSaved();
    }
    return result;
  }

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('profile.contact.title')}
      form={form}
      onSubmit={saveContact}
    >
      {submitForm => (
        <>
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
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}
