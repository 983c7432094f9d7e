import type { ComponentGroup, Menu } from '../../api';

/** Returns a group that blocks the configurator, because it offers fewer components than its `minPick`. */
export function findBlockingGroup(menu: Menu): ComponentGroup | undefined {
  return menu.componentGroups.find(
    ({ components, minPick }) =>
      components.filter(component => component.available).length < minPick,
  );
}

export function hasEnoughComponents(menu: Menu): boolean {
  return (
    menu.componentGroups.some(group => group.components.length > 0) &&
    !findBlockingGroup(menu)
  );
}
