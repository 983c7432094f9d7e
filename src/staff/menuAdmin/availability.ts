import type { Component, Item, LocalDate, Menu } from '../../api';

/** An item or a snack component. */
export type Product = Item | Component;

export type Availability = 'available' | 'soldOutToday' | 'unavailable';

export interface AvailabilityPatch {
  available: boolean;
  soldOutDate: LocalDate | null;
}

export function isItem(product: Product): product is Item {
  return 'categoryId' in product;
}

export function getAvailability(
  product: Product,
  today: LocalDate,
): Availability {
  if (!product.available) {
    return 'unavailable';
  }
  return product.soldOutDate === today ? 'soldOutToday' : 'available';
}

export function createAvailabilityPatch(
  availability: Availability,
  today: LocalDate,
): AvailabilityPatch {
  return {
    available: availability !== 'unavailable',
    soldOutDate: availability === 'soldOutToday' ? today : null,
  };
}

export function findProduct(
  menu: Menu,
  productId: string,
): Product | undefined {
  return [
    ...menu.categories.flatMap(category => category.items),
    ...menu.componentGroups.flatMap(group => group.components),
  ].find(product => product.id === productId);
}
