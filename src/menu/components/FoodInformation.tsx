import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { capitalizeFirstLetter } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import {
  findFilteredAllergens,
  formatAdditives,
  type FoodDeclaration,
} from '../foodInformation';

/** Lists allergens and additives, and marks the allergens that are in the person's filter. */
export function FoodInformation({
  food,
}: {
  food: FoodDeclaration;
}): ReactNode {
  const { t } = useTranslation();
  const { allergenFilter } = useAppSelector(selectSettings);
  const filteredAllergens = findFilteredAllergens(food, allergenFilter);
  const additives = formatAdditives(food.additives);
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="bodyStrong">{t('food.allergens')}</Text>
        {food.allergens.length === 0 ? (
          <Text color="textSecondary">{t('menu.food.noAllergens')}</Text>
        ) : (
          <Row wrap gap="sm">
            {food.allergens.map(allergen => {
              const isFiltered = filteredAllergens.includes(allergen);
              return (
                <Badge
                  key={allergen}
                  label={t(`food.allergen.${allergen}`)}
                  tone={isFiltered ? 'danger' : 'warning'}
                  icon={isFiltered ? 'alert-circle' : undefined}
                />
              );
            })}
          </Row>
        )}
      </Column>
      <Column gap="xs">
        <Text variant="bodyStrong">{t('food.additives')}</Text>
        <Text color="textSecondary">
          {capitalizeFirstLetter(additives) || t('menu.food.noAdditives')}
        </Text>
      </Column>
      <Text variant="caption" color="textSecondary">
        {t('menu.food.traces')}
      </Text>
    </Column>
  );
}
