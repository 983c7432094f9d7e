import type { Additive, Allergen, Diet } from '../../api';
import { toggleValue } from '../../components/form/toggleValue';
import type { FoodDeclaration } from '../../menu/foodInformation';

/** Null is a list that nobody has filled in yet. An empty list was ticked as "none". */
export interface FoodValues {
  allergens: Allergen[] | null;
  additives: Additive[] | null;
  diet: Diet;
}

export function toFoodValues(food: FoodDeclaration | undefined): FoodValues {
  return {
    allergens: food?.allergens ?? null,
    additives: food?.additives ?? null,
    diet: food?.diet ?? 'none',
  };
}

export function toFoodDeclaration({
  allergens,
  additives,
  diet,
}: FoodValues): FoodDeclaration {
  if (!allergens || !additives) {
    throw new Error(
      'toFoodDeclaration received null for allergens or additives',
    );
  }
  return { allergens, additives, diet };
}

/** Removing the last value gives null, because only an explicit tick declares "none". */
export function toggleDeclaredValue(
  values: string[] | null,
  value: string,
): string[] | null {
  const nextValues = toggleValue(values ?? [], value);
  return nextValues.length > 0 ? nextValues : null;
}
