import type { Menu, Problem } from '../api';
import type { CartLine } from '../store/slices/cartSlice';

export type LineFix = 'removeLine' | 'omitComponent' | 'editSnack';

interface LineProblemDescription {
  reason: 'unavailable' | 'soldOut' | 'invalidSnack';
  /** The item or component that causes the problem. */
  name: string;
  fix: LineFix;
}

/** Names a line's problem, and the smallest change that solves it. */
export function describeLineProblem(
  { item, components }: CartLine,
  problem: Problem,
  menu?: Menu,
): LineProblemDescription {
  const component = components.find(({ id }) => id === problem.componentId);
  if (component) {
    const group = menu?.componentGroups.find(
      ({ id }) => id === component.groupId,
    );
    const selectionCount = components.filter(
      ({ groupId }) => groupId === component.groupId,
    ).length;
    return {
      reason: problem.code === 'component_sold_out' ? 'soldOut' : 'unavailable',
      name: component.name,
      fix:
        selectionCount > (group?.minPick ?? 0) ? 'omitComponent' : 'editSnack',
    };
  }
  if (problem.groupId) {
    return { reason: 'invalidSnack', name: item.name, fix: 'editSnack' };
  }
  return {
    reason: problem.code === 'item_sold_out' ? 'soldOut' : 'unavailable',
    name: item.name,
    fix: 'removeLine',
  };
}
