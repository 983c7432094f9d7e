import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { enumValues, type Allergen } from '../../api';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { toggleValue } from '../../components/form/toggleValue';
import { Column, Row } from '../../components/Layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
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
  const footer = (
    <Row gap="xs">
      <Button
        label={t('menu.filter.reset')}
        variant="link"
        size="medium"
        disabled={dietFilter === 'none' && allergenFilter.length === 0}
        onPress={() =>
          dispatch(settingsChanged({ dietFilter: 'none', allergenFilter: [] }))
        }
        style={styles.resetButton}
      />
      <Button
        label={t('menu.filter.show', { count: itemCount })}
        onPress={onClose}
        style={styles.showButton}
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
      <SegmentedControl
        options={enumValues.Diet.map(value => ({
          value,
          label: t(`menu.filter.diet.${value}`),
        }))}
        value={dietFilter}
        onChange={diet => dispatch(settingsChanged({ dietFilter: diet }))}
      />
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
  resetButton: { maxWidth: '45%' },
  showButton: { flex: 1 },
});
