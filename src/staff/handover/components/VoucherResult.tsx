import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Redemption } from '../../../api';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { capitalizeFirstLetter, useFormatters } from '../../../i18n/formatters';
import { ResultCard } from './ResultCard';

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
  const isAlreadyUsed = voucher.status === 'used' && !isJustUsed;
  const textKey = isJustUsed ? 'used' : 'valid';
  const earlierUse = [
    voucher.usedAt && capitalizeFirstLetter(formatDayAndTime(voucher.usedAt)),
    voucher.branchName,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ResultCard
      tone={isAlreadyUsed ? 'danger' : 'success'}
      status={t(`handover.voucher.${isAlreadyUsed ? 'alreadyUsed' : textKey}`)}
    >
      <Divider />
      <Row gap="md">
        <Thumbnail
          owner={voucher}
          fallback="gift-box"
          size={80}
          isDimmed={isAlreadyUsed}
        />
        <Column fill gap="xs">
          <Text variant="heading" role="heading">
            {voucher.rewardName}
          </Text>
          <Text color="textSecondary">
            {isAlreadyUsed ? earlierUse : t(`handover.voucher.${textKey}Hint`)}
          </Text>
        </Column>
      </Row>
    </ResultCard>
  );
}
