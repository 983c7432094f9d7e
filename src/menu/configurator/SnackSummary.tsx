import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryRow } from '../../cart/components/SummaryRow';
import { Divider } from '../../components/Divider';
import { Column } from '../../components/Layout';
import { useFormatters } from '../../i18n/formatters';
import { calculateUnitCents } from '../../store/slices/cartSlice';
import { FoodInformation } from '../components/FoodInformation';
import { combineFoodInformation } from '../foodInformation';
import type { Snack } from './selections';

export function SnackSummary({ item, components }: Snack): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <Column gap="md">
      <Divider />
      <Column gap="sm">
        <SummaryRow
          label={t('configurator.basePrice')}
          value={formatPrice(item.priceCents)}
        />
        {components.map(({ id, name, priceCents }) => (
          <SummaryRow key={id} label={name} value={formatPrice(priceCents)} />
        ))}
        <SummaryRow
          isTotal
          label={t('cart.summary.total')}
          hint={t('cart.summary.includesVat')}
          value={formatPrice(calculateUnitCents({ item, components }))}
        />
      </Column>
      <Divider />
      <FoodInformation food={combineFoodInformation(item, components)} />
    </Column>
  );
}
