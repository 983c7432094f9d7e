import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonVariant } from './IconButton';

export function BackButton({
  variant,
}: {
  variant?: IconButtonVariant;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}
