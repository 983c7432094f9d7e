import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../../components/BackButton';
import { GradientHeader } from '../../../components/GradientHeader';
import { QueryContent } from '../../../components/QueryContent';
import { ListToolbar } from '../../../components/RecordList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { useMenu } from '../../../store/cachedQueries';
import { AffectedOrdersNotice } from '../../branchControls/components/AffectedOrdersNotice';
import { ComponentList } from '../components/ComponentList';
import { ItemList } from '../components/ItemList';
import { MenuActionsButton } from '../components/MenuActionsButton';
import { SoldOutBar } from '../components/SoldOutBar';
import { useAvailabilityEditor } from '../useAvailabilityEditor';

interface MenuAdminScreenProps {
  branchId: string;
  /** Given when the operator opens the screen above a branch. */
  branchName?: string;
}

export function MenuAdminScreen({
  branchId,
  branchName,
}: MenuAdminScreenProps): ReactNode {
  const { t } = useTranslation();
  const menuQuery = useMenu(branchId);
  const editor = useAvailabilityEditor(branchId, menuQuery.data);
  const [segment, setSegment] = useState<'items' | 'components'>('items');
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search.trim());
  // With large text or the search's keyboard, a pinned notice would leave no room for the list.
  const isNoticePinned = !useIsTextLarge() && deferredSearch === '';
  const notice = <AffectedOrdersNotice branchId={branchId} />;
  const SegmentList = segment === 'items' ? ItemList : ComponentList;

  return (
    <Screen>
      <GradientHeader
        title={
          <>
            {branchName !== undefined && (
              <Text variant="caption" color="textInverse" numberOfLines={1}>
                {branchName}
              </Text>
            )}
            <Text variant="title" role="heading" color="textInverse">
              {t('common.tabs.menu')}
            </Text>
          </>
        }
        leading={branchName !== undefined && <BackButton variant="onHeader" />}
        actions={menuQuery.data && <MenuActionsButton menu={menuQuery.data} />}
      >
        <SearchField
          placeholder={t(`menuAdmin.search.${segment}`)}
          value={search}
          onChangeText={setSearch}
        />
      </GradientHeader>
      <ListToolbar>
        <SegmentedControl
          options={[
            { value: 'items', label: t('menuAdmin.items') },
            { value: 'components', label: t('menuAdmin.components') },
          ]}
          value={segment}
          onChange={setSegment}
        />
        {isNoticePinned && notice}
      </ListToolbar>
      <QueryContent query={menuQuery}>
        {menu => (
          <>
            <SegmentList
              menu={menu}
              search={deferredSearch}
              editor={editor}
              notice={!isNoticePinned && notice}
              onClearSearch={() => setSearch('')}
              onRefresh={menuQuery.refetch}
            />
            <SoldOutBar editor={editor} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
