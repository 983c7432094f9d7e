import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GradientHeader } from '../../components/GradientHeader';
import { Text } from '../../components/Text';
import { useStackNavigation } from '../../components/useStackNavigation';

export function GuestHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <GradientHeader title={t('profile.guestTitle')}>
      <Text variant="bodyLarge" color="textInverse">
        {t('profile.guestMessage')}
      </Text>
      <Button
        label={t('auth.signIn')}
        variant="headerPrimary"
        onPress={() => navigation.navigate('SignIn')}
      />
    </GradientHeader>
  );
}
