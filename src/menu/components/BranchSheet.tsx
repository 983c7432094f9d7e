import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Branch } from '../../api';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { callPhoneNumber } from '../../components/openLink';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { BranchHours } from './BranchHours';

interface BranchSheetProps {
  branch: Branch;
  isOpen: boolean;
  onClose: () => void;
}

export function BranchSheet({
  branch,
  isOpen,
  onClose,
}: BranchSheetProps): ReactNode {
  const { t } = useTranslation();
  const { shop } = branch;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={branch.name}>
      <DetailRow
        icon="location-outline"
        title={branch.street}
        subtitle={`${branch.postcode} ${branch.townName}`}
      />
      <DetailRow icon="call-outline" title={branch.phone}>
        <Button
          label={t('menu.branch.call')}
          variant="tint"
          size="medium"
          onPress={() => callPhoneNumber(branch.phone)}
        />
      </DetailRow>
      {branch.offersDelivery && (
        <DetailRow
          icon="bicycle"
          title={t('common.orderMode.delivery')}
          subtitle={t('menu.branch.deliveryPostcodes', {
            postcodes: branch.deliveryPostcodes.join(', '),
          })}
        />
      )}
      <Divider />
      <BranchHours branch={branch} />
      <Divider />
      <Column gap="xxs">
        <Text variant="label" role="heading">
          {t('menu.branch.seller')}
        </Text>
        <Text>{shop.legalName}</Text>
        <Text color="textSecondary">{`${shop.street}, ${shop.postcode} ${shop.city}`}</Text>
        <Text color="textSecondary" selectable>
          {shop.email}
        </Text>
        {shop.vatId && (
          <Text color="textSecondary">
            {t('menu.branch.vatId', { vatId: shop.vatId })}
          </Text>
        )}
      </Column>
    </Sheet>
  );
}

interface DetailRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

function DetailRow({
  icon,
  title,
  subtitle,
  children,
}: DetailRowProps): ReactNode {
  return (
    <Row gap="md">
      <IconCircle icon={icon} />
      <Column fill>
        <Text variant="bodyStrong" selectable>
          {title}
        </Text>
        {subtitle && <Text color="textSecondary">{subtitle}</Text>}
      </Column>
      {children}
    </Row>
  );
}
