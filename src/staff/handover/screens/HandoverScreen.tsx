import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { PickupHandover } from '../components/PickupHandover';
import { VoucherHandover } from '../components/VoucherHandover';
import { handoverStyles } from '../handoverStyles';

export function HandoverScreen({ route }: ScreenProps<'Handover'>): ReactNode {
  const { branchId, orderId } = route.params;
  const { t } = useTranslation();
  const [codeType, setCodeType] = useState<'pickup' | 'voucher'>('pickup');
  return (
    <Screen>
      <ScreenHeader title={t('handover.title')} />
      <View style={styles.codeTypes}>
        <View style={handoverStyles.column}>
          <SegmentedControl
            options={[
              { value: 'pickup', label: t('handover.pickup.tab') },
              { value: 'voucher', label: t('handover.voucher.tab') },
            ]}
            value={codeType}
            onChange={setCodeType}
          />
        </View>
      </View>
      {codeType === 'pickup' ? (
        <PickupHandover branchId={branchId} expectedOrderId={orderId} />
      ) : (
        <VoucherHandover branchId={branchId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeTypes: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
