import type { AffectedOrder, Problem, StaffOrder } from '../../api';
import { i18n } from '../../i18n';

function formatConflict(
  order: StaffOrder,
  { code, lineIndex, componentId }: Problem,
): string {
  if (code === 'outside_opening_hours') {
    return i18n.t('branchControls.affected.closed');
  }
  if (code === 'branch_paused') {
    return i18n.t('branchControls.affected.paused');
  }
  const line = lineIndex === undefined ? undefined : order.lines[lineIndex];
  const component = line?.components.find(
    candidate => candidate.componentId === componentId,
  );
  const name = (component ?? line)?.name;
  return name
    ? i18n.t('branchControls.affected.unavailable', { name })
    : i18n.t(`errors.${code}`);
}

/** Returns each distinct reason why an order conflicts with the branch's hours, pause or menu. */
export function listConflictTexts({
  order,
  problems,
}: AffectedOrder): string[] {
  return [...new Set(problems.map(problem => formatConflict(order, problem)))];
}
