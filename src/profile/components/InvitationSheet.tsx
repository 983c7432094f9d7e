import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits, useAcceptInvitationMutation, type CodeEntry } from '../../api';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import type { MutationResult } from '../../components/form/types';
import { createLengthValidator } from '../../components/form/validators';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import type { SheetState } from './SheetRow';

const validateCode = createLengthValidator(limits.TypedCode);

export function InvitationSheet(sheetState: SheetState): ReactNode {
  const { t } = useTranslation();
  const [acceptInvitation] = useAcceptInvitationMutation();
  const form = useForm<CodeEntry>({ defaultValues: { code: '' } });

  async function submitCode({ code }: CodeEntry): Promise<MutationResult> {
    const result = await acceptInvitation({ codeEntry: { code: code.trim() } });
    if (!result.error) {
      showToast(t('profile.invitation.accepted'));
    }
    return result;
  }

  return (
    <FormSheet
      {...sheetState}
      title={t('profile.invitation.title')}
      form={form}
      onSubmit={submitCode}
      submitLabel={t('profile.invitation.submit')}
    >
      {submitForm => (
        <>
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
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}
