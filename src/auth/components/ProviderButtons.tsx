import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInProvider } from '../../api';
import { Button, type ButtonProps } from '../../components/Button';
import { getErrorText } from '../../components/errorText';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { useConfig } from '../../store/cachedQueries';
import { useAppSelector } from '../../store/hooks';
import { selectHasSessionExpired } from '../../store/slices/sessionSlice';
import { useSignIn } from '../useSignIn';

const buttonStyles: Record<
  SignInProvider['id'],
  Pick<ButtonProps, 'icon' | 'variant'>
> = {
  apple: { icon: 'logo-apple', variant: 'black' },
  google: { icon: 'logo-google', variant: 'outline' },
  oidc: { icon: 'log-in-outline', variant: 'primary' },
};

export function ProviderButtons({
  onSignedIn,
}: {
  onSignedIn: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const config = useConfig();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const { attempt, startSignIn } = useSignIn(onSignedIn);

  if (!config.data) {
    return config.error ? (
      <Notice
        tone="danger"
        message={getErrorText(config.error)}
        action={{ label: t('common.retry'), onPress: config.refetch }}
      />
    ) : (
      <Column padding="xl">
        <Spinner size="large" />
      </Column>
    );
  }
  return (
    <Column gap="md">
      {hasSessionExpired && attempt?.status !== 'failed' && (
        <Notice tone="info" message={t('errors.unauthorized')} />
      )}
      {attempt?.status === 'failed' && (
        <Notice
          tone="danger"
          message={t('auth.failed')}
          action={{
            label: t('common.retry'),
            onPress: () => startSignIn(attempt.providerId),
          }}
        />
      )}
      {config.data.signInProviders.map(({ id, name }) => (
        <Button
          key={id}
          {...buttonStyles[id]}
          label={t('auth.signInWith', { name })}
          isBusy={attempt?.status === 'pending' && attempt.providerId === id}
          disabled={attempt?.status === 'pending' && attempt.providerId !== id}
          onPress={() => startSignIn(id)}
        />
      ))}
    </Column>
  );
}
