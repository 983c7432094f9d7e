import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useStackNavigation } from '../../components/useStackNavigation';

/** Opens Profile from the header of a role that has no Profile tab. */
export function ProfileButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon="person-outline"
      variant="onHeader"
      label={t('common.tabs.profile')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
