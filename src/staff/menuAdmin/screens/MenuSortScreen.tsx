import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSortMenuMutation } from '../../../api';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { showErrorToast } from '../../../components/Toast';
import { useDisclosure } from '../../../components/useDisclosure';
import { useMenu } from '../../../store/cachedQueries';
import type { ScreenProps } from '../../../types/navigation';
import { MoveEntrySheet } from '../components/MoveEntrySheet';
import { SortList } from '../components/SortList';
import { listSiblings, type SortEntry } from '../sorting';
import { useRequestQueue } from '../useRequestQueue';

/** Saves each move at once. */
export function MenuSortScreen({ route }: ScreenProps<'MenuSort'>): ReactNode {
  const { t } = useTranslation();
  const { branchId, kind, parentId } = route.params;
  const menuQuery = useMenu(branchId);
  const enqueueRequest = useRequestQueue();
  const [sortMenu] = useSortMenuMutation();
  const [movedEntries, setMovedEntries] = useState<SortEntry[]>();
  const moveSheet = useDisclosure<SortEntry>();

  async function saveSortOrder(entries: SortEntry[]): Promise<void> {
    setMovedEntries(entries);
    const menuSort = { kind, ids: entries.map(entry => entry.id) };
    const { error } = await enqueueRequest(() =>
      sortMenu({ id: branchId, menuSort }),
    );
    if (error) {
      showErrorToast(error);
      setMovedEntries(undefined);
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(`menuAdmin.sort.${kind}`)}
        subtitle={t('menuAdmin.sort.hint')}
      />
      <QueryContent query={menuQuery}>
        {menu => {
          const entries = movedEntries ?? listSiblings(menu, kind, parentId);
          return (
            <>
              <SortList
                entries={entries}
                onChange={saveSortOrder}
                onPressEntry={moveSheet.open}
              />
              <MoveEntrySheet
                sheet={moveSheet}
                entries={entries}
                onChange={saveSortOrder}
              />
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
