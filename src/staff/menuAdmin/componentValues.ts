import type { Component, NewComponent } from '../../api';
import { formatPriceInput } from '../../components/form/formatInput';
import { parseValidPrice } from '../../components/form/parseInput';
import { toFoodDeclaration, toFoodValues, type FoodValues } from './foodValues';

interface ComponentValues extends FoodValues {
  groupId: string;
  name: string;
  price: string;
  illustrationKey: string | null;
}

export function toComponentValues(
  component: Component | undefined,
  defaultGroupId = '',
): ComponentValues {
  return {
    ...toFoodValues(component),
    groupId: component?.groupId ?? defaultGroupId,
    name: component?.name ?? '',
    price: formatPriceInput(component?.priceCents),
    illustrationKey: component?.illustrationKey ?? null,
  };
}

export function toComponentFields(values: ComponentValues): NewComponent {
  return {
    ...toFoodDeclaration(values),
    groupId: values.groupId,
    name: values.name.trim(),
    priceCents: parseValidPrice(values.price),
    illustrationKey: values.illustrationKey,
  };
}
