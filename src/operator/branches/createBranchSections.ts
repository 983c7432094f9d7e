import type { BranchOverview } from '../../api';
import type { RecordSection } from '../../components/RecordList';
import { matchesSearch } from '../../i18n/search';
import { groupIntoSections } from '../components/groupIntoSections';

export function createBranchSections(
  branches: BranchOverview[],
  search: string,
): RecordSection<BranchOverview>[] {
  return groupIntoSections(
    branches.filter(({ name, townName, street }) =>
      matchesSearch(search, name, townName, street),
    ),
    branch => branch.townName,
  );
}
