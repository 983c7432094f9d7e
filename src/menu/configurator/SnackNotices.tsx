import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { LiveText } from '../../components/LiveText';
import {
  combineFoodInformation,
  formatAdditives,
  formatAllergens,
} from '../foodInformation';
import { useToday } from '../useToday';
import type { Snack } from './selections';

/** Names the allergens and additives of the current selections, and what is sold out. */
export function SnackNotices({ item, components }: Snack): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const food = combineFoodInformation(item, components);
  const allergens = formatAllergens(food.allergens);
  const additives = formatAdditives(food.additives);
  const soldOutNames = [item, ...components]
    .filter(({ soldOutDate }) => soldOutDate === today)
    .map(({ name }) => name);
  return (
    <>
      <LiveText variant="caption" color="textSecondary">
        {[allergens && t('menu.food.contains', { allergens }), additives]
          .filter(Boolean)
          .join(' · ')}
      </LiveText>
      {soldOutNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('configurator.soldOut', {
            names: soldOutNames.join(', '),
          })}
        />
      )}
    </>
  );
}
