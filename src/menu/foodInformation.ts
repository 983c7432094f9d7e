import {
  enumValues,
  type Additive,
  type Allergen,
  type Diet,
  type Item,
} from '../api';
import { i18n } from '../i18n';

/** The food information of an item, a component or an order line. */
export type FoodDeclaration = Pick<Item, 'allergens' | 'additives' | 'diet'>;

const wheatVarieties: Allergen[] = ['spelt', 'khorasan'];

/** Reports whether food of `diet` suits `requiredDiet`. Vegan food is also vegetarian. */
export function matchesDiet(diet: Diet, requiredDiet: Diet): boolean {
  return requiredDiet === 'none' || diet === 'vegan' || diet === requiredDiet;
}

/** Returns the union over an item and its components, and the strictest diet that all of them suit. */
export function combineFoodInformation(
  item: FoodDeclaration,
  components: FoodDeclaration[],
): FoodDeclaration {
  const parts = [item, ...components];
  const strictDiets: Diet[] = ['vegan', 'vegetarian'];
  return {
    allergens: enumValues.Allergen.filter(allergen =>
      parts.some(part => part.allergens.includes(allergen)),
    ),
    additives: enumValues.Additive.filter(additive =>
      parts.some(part => part.additives.includes(additive)),
    ),
    diet:
      strictDiets.find(diet =>
        parts.every(part => matchesDiet(part.diet, diet)),
      ) ?? 'none',
  };
}

/** A filter for wheat also matches the `wheatVarieties`. */
export function findFilteredAllergens(
  food: Pick<FoodDeclaration, 'allergens'>,
  allergenFilter: Allergen[],
): Allergen[] {
  return food.allergens.filter(
    allergen =>
      allergenFilter.includes(allergen) ||
      (allergenFilter.includes('wheat') && wheatVarieties.includes(allergen)),
  );
}

export function formatAllergens(allergens: Allergen[]): string {
  return allergens
    .map(allergen => i18n.t(`food.allergen.${allergen}`))
    .join(', ');
}

export function formatAdditives(additives: Additive[]): string {
  return additives
    .map(additive => i18n.t(`food.additive.${additive}`))
    .join(', ');
}
