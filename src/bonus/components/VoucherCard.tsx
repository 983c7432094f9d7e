import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Redemption } from '../../api';
import { spellCode } from '../../components/CodeSquares';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { colors, radii, spacing } from '../../theme';

interface VoucherCardProps {
  voucher: Redemption;
  onPress: () => void;
}

export function VoucherCard({ voucher, onPress }: VoucherCardProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      aria-label={`${t('bonus.redeemedTitle')}: ${voucher.rewardName}, ${spellCode(voucher.code)}`}
      onPress={onPress}
      style={styles.card}
    >
      <Thumbnail owner={voucher} fallback="gift-box" />
      <Row fill wrap gap="xs">
        <Column style={isTextLarge ? styles.fullWidth : styles.name}>
          <Text variant="bodyStrong">{voucher.rewardName}</Text>
          <Text variant="caption" color="textSecondary">
            {t('bonus.voucherHint')}
          </Text>
        </Column>
        <Text variant="heading" style={styles.code}>
          {voucher.code}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryTint,
  },
  name: { flexGrow: 1, flexBasis: 110 },
  fullWidth: { width: '100%' },
  code: { letterSpacing: 0.8 },
});
