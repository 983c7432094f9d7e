import type { Component, ComponentGroup, Menu } from '../../api';
import type { Availability } from './availability';

/** Returns a group that has fewer components than its `minPick`. */
export function findIncompleteGroup(menu: Menu): ComponentGroup | undefined {
  return menu.componentGroups.find(
    ({ components, minPick }) => components.length < minPick,
  );
}

export function hasEnoughComponents(menu: Menu): boolean {
  return (
    menu.componentGroups.some(group => group.components.length > 0) &&
    !findIncompleteGroup(menu)
  );
}

/** Returns a group that has fewer available components than its `minPick`. */
export function findSoldOutGroup(
  menu: Menu,
  getAvailability: (component: Component) => Availability,
): ComponentGroup | undefined {
  return menu.componentGroups.find(
    ({ components, minPick }) =>
      components.filter(component => getAvailability(component) === 'available')
        .length < minPick,
  );
}
