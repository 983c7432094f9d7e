import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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

const buttonPropsByProvider: Record<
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
      <Column gap="md">
        <Notice tone="danger" message={getErrorText(config.error)} />
        <Button
          label={t('common.retry')}
          icon="refresh"
          isBusy={config.isFetching}
          onPress={config.refetch}
        />
      </Column>
    ) : (
      <Spinner size="large" style={styles.spinner} />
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
          {...buttonPropsByProvider[id]}
          label={t('auth.signInWith', { name })}
          isBusy={attempt?.status === 'pending' && attempt.providerId === id}
          disabled={attempt?.status === 'pending' && attempt.providerId !== id}
          onPress={() => startSignIn(id)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The height of two buttons, so that the layout does not shift when they load.
  spinner: { height: 116 },
});
