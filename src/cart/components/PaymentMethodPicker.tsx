import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PaymentMethod } from '../../api';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { OptionTile } from '../../components/OptionTile';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  paymentMethodChanged,
  selectPaymentMethod,
} from '../../store/slices/paymentSlice';

const options: { method: PaymentMethod; icon: IconName }[] = [
  { method: 'paypal', icon: 'logo-paypal' },
  { method: 'card', icon: 'card-outline' },
];

export function PaymentMethodPicker(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedMethod = useAppSelector(selectPaymentMethod);
  return (
    <Row wrap role="radiogroup" aria-label={t('payment.methodLabel')} gap="sm">
      {options.map(({ method, icon }) => (
        <OptionTile
          key={method}
          accessibilityLabel={t(`payment.method.${method}`)}
          isSelected={method === selectedMethod}
          onPress={() => dispatch(paymentMethodChanged(method))}
          style={styles.tile}
        >
          <Row gap="sm">
            <Icon name={icon} size={18} />
            <Text variant="bodyStrong">{t(`payment.method.${method}`)}</Text>
          </Row>
        </OptionTile>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '48%' },
});
