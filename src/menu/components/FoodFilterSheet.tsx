import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { enumValues, type Allergen } from '../../api';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { toggleValue } from '../../components/form/toggleValue';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';

const cereals: Allergen[] = [
  'wheat',
  'rye',
  'barley',
  'oats',
  'spelt',
  'khorasan',
];
const nuts: Allergen[] = [
  'almonds',
  'hazelnuts',
  'walnuts',
  'cashews',
  'pecans',
  'brazil_nuts',
  'pistachios',
  'macadamias',
];
const otherAllergens = enumValues.Allergen.filter(
  allergen => !cereals.includes(allergen) && !nuts.includes(allergen),
);

interface FoodFilterSheetProps {
  itemCount: number;
  isOpen: boolean;
  onClose: () => void;
}

export function FoodFilterSheet({
  itemCount,
  isOpen,
  onClose,
}: FoodFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { dietFilter, allergenFilter } = useAppSelector(selectSettings);
  const isTextLarge = useIsTextLarge();
  const footer = (
    <Row wrap gap="xs" justify="center">
      <Button
        label={t('menu.filter.reset')}
        variant="link"
        size="medium"
        disabled={dietFilter === 'none' && allergenFilter.length === 0}
        onPress={() =>
          dispatch(settingsChanged({ dietFilter: 'none', allergenFilter: [] }))
        }
      />
      <Button
        label={t('menu.filter.show', { count: itemCount })}
        onPress={onClose}
        style={isTextLarge ? styles.fullWidth : styles.fill}
      />
    </Row>
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('menu.filter.title')}
      footer={footer}
    >
      <ChipGroup>
        {enumValues.Diet.map(diet => (
          <Chip
            key={diet}
            role="radio"
            label={t(`menu.filter.diet.${diet}`)}
            isSelected={diet === dietFilter}
            onPress={() => dispatch(settingsChanged({ dietFilter: diet }))}
          />
        ))}
      </ChipGroup>
      <Column gap="xxs">
        <Text variant="label">{t('menu.filter.allergens')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('menu.food.traces')}
        </Text>
      </Column>
      <AllergenChips
        title={t('menu.filter.groups.cereals')}
        allergens={cereals}
      />
      <AllergenChips title={t('menu.filter.groups.nuts')} allergens={nuts} />
      <AllergenChips
        title={t('menu.filter.groups.other')}
        allergens={otherAllergens}
      />
    </Sheet>
  );
}

function AllergenChips({
  title,
  allergens,
}: {
  title: string;
  allergens: Allergen[];
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { allergenFilter } = useAppSelector(selectSettings);

  function toggleAllergen(allergen: Allergen): void {
    dispatch(
      settingsChanged({
        allergenFilter: toggleValue(allergenFilter, allergen),
      }),
    );
  }

  return (
    <Column gap="xxs">
      <Text variant="bodyStrong" color="textSecondary">
        {title}
      </Text>
      <ChipGroup>
        {allergens.map(allergen => (
          <Chip
            key={allergen}
            label={t(`food.allergen.${allergen}`)}
            isSelected={allergenFilter.includes(allergen)}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
});
