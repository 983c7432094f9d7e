import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BranchSettlement, ShopSettlement } from '../../../api';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Column } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { Disclosure } from '../../../components/useDisclosure';
import { colors, radii } from '../../../theme';
import { AmountRow } from '../../components/AmountRow';
import { OwedAmounts } from './OwedAmounts';

export function ShopSettlementSheet({
  sheet,
}: {
  sheet: Disclosure<ShopSettlement>;
}): ReactNode {
  const shop = sheet.value;
  return (
    shop && (
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={shop.name}>
        <ShopAmounts key={shop.shopId} shop={shop} />
      </Sheet>
    )
  );
}

function ShopAmounts({ shop }: { shop: ShopSettlement }): ReactNode {
  const { t } = useTranslation();
  const [selectedBranch, setSelectedBranch] = useState<BranchSettlement>();
  const { totals } = selectedBranch ?? shop;
  return (
    <>
      {shop.branches.length > 1 && (
        <ChipGroup>
          {[undefined, ...shop.branches].map(branch => (
            <Chip
              key={branch?.branchId ?? 'all'}
              role="radio"
              label={branch?.name ?? t('settlement.allBranches')}
              isSelected={branch === selectedBranch}
              onPress={() => setSelectedBranch(branch)}
            />
          ))}
        </ChipGroup>
      )}
      <Text variant="label">
        {t('settlement.orderCount', { count: totals.orderCount })}
      </Text>
      <OwedAmounts totals={totals} />
      <Column gap="sm" padding="md" style={styles.fees}>
        <Text variant="bodyStrong">{t('settlement.operatorShare')}</Text>
        <AmountRow
          label={t('settlement.serviceFees')}
          cents={totals.serviceFeeCents}
        />
        <AmountRow
          label={t('settlement.providerFees')}
          cents={totals.providerFeeCents}
          isDeduction
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  fees: { borderRadius: radii.input, backgroundColor: colors.background },
});
