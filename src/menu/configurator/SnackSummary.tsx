import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import { calculateUnitCents } from '../../store/slices/cartSlice';
import type { TextVariant } from '../../theme';
import { FoodInformation } from '../components/FoodInformation';
import { combineFoodInformation } from '../foodInformation';
import type { Snack } from './selections';

export function SnackSummary({ item, components }: Snack): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Divider />
      <Column gap="sm">
        <PriceRow label={t('configurator.basePrice')} cents={item.priceCents} />
        {components.map(({ id, name, priceCents }) => (
          <PriceRow key={id} label={name} cents={priceCents} />
        ))}
        <PriceRow
          label={t('configurator.total')}
          cents={calculateUnitCents({ item, components })}
          variant="label"
        />
      </Column>
      <Divider />
      <FoodInformation food={combineFoodInformation(item, components)} />
    </Column>
  );
}

function PriceRow({
  label,
  cents,
  variant,
}: {
  label: string;
  cents: number;
  variant?: TextVariant;
}): ReactNode {
  const { formatPrice } = useFormatters();
  return (
    <Row accessible gap="md">
      <Text fill variant={variant}>
        {label}
      </Text>
      <Text variant={variant}>{formatPrice(cents)}</Text>
    </Row>
  );
}
