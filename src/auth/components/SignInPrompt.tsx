import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useStackNavigation } from '../../components/useStackNavigation';

/** What a guest sees in place of content that belongs to an account. */
export function SignInPrompt(
  props: Omit<ComponentProps<typeof EmptyState>, 'action'>,
): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      {...props}
      action={{
        label: t('auth.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
