import type { Component, ComponentGroup, Item } from '../../api';
import { calculateUnitCents } from '../../store/slices/cartSlice';

export interface Snack {
  item: Item;
  components: Component[];
}

type ToggleResult =
  { selections: Component[] } | { error: 'unavailable' | 'maximum' };

/** Reports whether `item` is available, with enough available components for every group's `minPick`. */
export function isSnackAvailable(
  item: Item,
  groups: ComponentGroup[],
): boolean {
  return (
    item.available &&
    groups.every(
      ({ minPick, components }) =>
        components.filter(({ available }) => available).length >= minPick,
    )
  );
}

/** Leaves out the optional groups that offer no choice. */
export function getStepGroups(groups: ComponentGroup[]): ComponentGroup[] {
  return groups.filter(
    ({ minPick, maxPick, components }) =>
      minPick > 0 || (maxPick > 0 && components.length > 0),
  );
}

/** Returns the menu's current copies of `selections`, in menu order and without deleted or unavailable ones. */
export function refreshSelections(
  groups: ComponentGroup[],
  selections: Component[],
): Component[] {
  return groups
    .flatMap(group => group.components)
    .filter(
      component =>
        component.available && selections.some(({ id }) => id === component.id),
    );
}

export function countSelections(
  group: ComponentGroup,
  selections: Component[],
): number {
  return selections.filter(({ groupId }) => groupId === group.id).length;
}

export function isGroupValid(
  group: ComponentGroup,
  selections: Component[],
): boolean {
  const selectionCount = countSelections(group, selections);
  return selectionCount >= group.minPick && selectionCount <= group.maxPick;
}

/** In a group with a `maxPick` of 1, a new selection replaces the previous one. */
export function toggleSelection(
  selections: Component[],
  group: ComponentGroup,
  component: Component,
): ToggleResult {
  if (selections.some(({ id }) => id === component.id)) {
    return { selections: selections.filter(({ id }) => id !== component.id) };
  }
  if (!component.available) {
    return { error: 'unavailable' };
  }
  if (group.maxPick === 1) {
    return {
      selections: [
        ...selections.filter(({ groupId }) => groupId !== group.id),
        component,
      ],
    };
  }
  if (countSelections(group, selections) >= group.maxPick) {
    return { error: 'maximum' };
  }
  return { selections: [...selections, component] };
}

/** Returns the price of the cheapest snack that meets every group's `minPick`. */
export function calculateMinimumCents(
  item: Item,
  groups: ComponentGroup[],
): number {
  const components = groups.flatMap(group =>
    group.components
      .filter(component => component.available)
      .sort((first, second) => first.priceCents - second.priceCents)
      .slice(0, group.minPick),
  );
  return calculateUnitCents({ item, components });
}
