import type { Menu, MenuSort } from '../../api';

export interface SortEntry {
  id: string;
  name: string;
}

/** `parentId` is the category of items, or the group of components. */
export function listSiblings(
  menu: Menu,
  kind: MenuSort['kind'],
  parentId?: string,
): SortEntry[] {
  switch (kind) {
    case 'categories':
      return menu.categories;
    case 'component_groups':
      return menu.componentGroups;
    case 'items':
      return menu.categories.find(({ id }) => id === parentId)?.items ?? [];
    case 'components':
      return (
        menu.componentGroups.find(({ id }) => id === parentId)?.components ?? []
      );
  }
}

export function moveEntry(
  entries: SortEntry[],
  entry: SortEntry,
  targetIndex: number,
): SortEntry[] {
  const otherEntries = entries.filter(({ id }) => id !== entry.id);
  return [
    ...otherEntries.slice(0, targetIndex),
    entry,
    ...otherEntries.slice(targetIndex),
  ];
}
