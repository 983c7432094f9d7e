import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SignInProvider } from '../../api';
import { Button, type ButtonProps } from '../../components/Button';
import { getErrorText } from '../../components/errorText';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Spinner } from '../../components/Spinner';
import { useConfig } from '../../store/cachedQueries';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { selectHasSessionExpired } from '../../store/slices/sessionSlice';
import { radii } from '../../theme';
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
  const isOffline = useAppSelector(selectIsOffline);
  const { attempt, startSignIn } = useSignIn(onSignedIn);
  const isPending = attempt?.status === 'pending';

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
      <OfflineBanner style={styles.offlineBanner} />
      {hasSessionExpired && attempt?.status !== 'failed' && (
        <Notice tone="info" message={t('errors.unauthorized')} />
      )}
      {attempt?.status === 'failed' && !isOffline && (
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
          isBusy={isPending && attempt.providerId === id}
          disabled={isOffline || (isPending && attempt.providerId !== id)}
          onPress={() => startSignIn(id)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { borderRadius: radii.input },
  // The height of two buttons, so that the layout does not shift when they load.
  spinner: { height: 116 },
});
