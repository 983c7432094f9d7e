import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Redemption } from '../../../api';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { capitalizeFirstLetter, useFormatters } from '../../../i18n/formatters';
import { ResultCard } from './ResultCard';

const outcomeTones = {
  valid: 'info',
  used: 'success',
  alreadyUsed: 'danger',
} as const;

interface VoucherResultProps {
  voucher: Redemption;
  /** Distinguishes a voucher that this screen has marked from one that was used before. */
  isJustUsed: boolean;
}

export function VoucherResult({
  voucher,
  isJustUsed,
}: VoucherResultProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const usedOutcome = isJustUsed ? 'used' : 'alreadyUsed';
  const outcome = voucher.status === 'issued' ? 'valid' : usedOutcome;
  const earlierUse = [
    voucher.usedAt && capitalizeFirstLetter(formatDayAndTime(voucher.usedAt)),
    voucher.branchName,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ResultCard
      tone={outcomeTones[outcome]}
      status={t(`handover.voucher.${outcome}`)}
    >
      <Divider />
      <Row gap="md">
        {!isTextLarge && (
          <Thumbnail
            owner={voucher}
            fallback="gift-box"
            size={80}
            isDimmed={outcome === 'alreadyUsed'}
          />
        )}
        <Column fill gap="xs">
          <Text variant="heading" role="heading">
            {voucher.rewardName}
          </Text>
          <Text color="textSecondary">
            {outcome === 'alreadyUsed'
              ? earlierUse
              : t(`handover.voucher.${outcome}Hint`)}
          </Text>
        </Column>
      </Row>
    </ResultCard>
  );
}
