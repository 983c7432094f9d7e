import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCopyMenuMutation,
  useListAllBranchesQuery,
  type BranchOverview,
} from '../../../api';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { QueryContent } from '../../../components/QueryContent';
import { ListToolbar, RecordList } from '../../../components/RecordList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { showErrorToast, showToast } from '../../../components/Toast';
import { useDisclosure } from '../../../components/useDisclosure';
import { useStackNavigation } from '../../../components/useStackNavigation';
import type { ScreenProps } from '../../../types/navigation';
import { BranchRow } from '../components/BranchRow';
import { createBranchSections } from '../createBranchSections';

export function CopyMenuScreen({ route }: ScreenProps<'CopyMenu'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { branchId, branchName } = route.params;
  const branchesQuery = useListAllBranchesQuery();
  const [copyMenu, { isLoading: isCopying }] = useCopyMenuMutation();
  const [search, setSearch] = useState('');
  const dialog = useDisclosure<BranchOverview>();
  const source = dialog.value;

  async function copyMenuFrom(sourceBranchId: string): Promise<void> {
    const { error } = await copyMenu({
      id: branchId,
      menuCopy: { sourceBranchId },
    });
    dialog.close();
    if (error) {
      showErrorToast(error);
      return;
    }
    showToast(t('operator.copyMenu.done'));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('operator.copyMenu.title')}
        subtitle={t('operator.copyMenu.chooseSource')}
      />
      <ListToolbar>
        <SearchField
          placeholder={t('operator.branch.search')}
          variant="muted"
          value={search}
          onChangeText={setSearch}
        />
      </ListToolbar>
      <QueryContent query={branchesQuery}>
        {({ data: branches }) => (
          <RecordList
            sections={createBranchSections(
              branches.filter(
                ({ id, itemCount }) => id !== branchId && itemCount > 0,
              ),
              search,
            )}
            search={search}
            onClearSearch={() => setSearch('')}
            renderRow={branch => (
              <BranchRow
                branch={branch}
                subtitle={`${branch.street} · ${t('common.itemCount', { count: branch.itemCount })}`}
                onPress={() => dialog.open(branch)}
              />
            )}
            onRefresh={branchesQuery.refetch}
            emptyState={{
              illustration: 'paper-bag-empty',
              title: t('operator.copyMenu.emptyTitle'),
              message: t('operator.copyMenu.emptyMessage'),
              action: {
                label: t('operator.setup.menu.title'),
                onPress: () => navigation.replace('MenuAdmin', route.params),
              },
            }}
          />
        )}
      </QueryContent>
      {source && (
        <ConfirmDialog
          isOpen={dialog.isOpen}
          icon="copy-outline"
          title={t('operator.copyMenu.confirmTitle', { name: source.name })}
          message={t('operator.copyMenu.confirmMessage', { name: branchName })}
          confirmLabel={t('operator.copyMenu.confirm')}
          isBusy={isCopying}
          onConfirm={() => copyMenuFrom(source.id)}
          onCancel={dialog.close}
        />
      )}
    </Screen>
  );
}
