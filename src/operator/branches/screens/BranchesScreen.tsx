import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListToolbar } from '../../../components/RecordList';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { OperatorHeader } from '../../components/OperatorHeader';
import { BranchOverviewList } from '../components/BranchOverviewList';
import { ShopList } from '../components/ShopList';

export function BranchesScreen(): ReactNode {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<'branch' | 'shop'>('branch');
  const [search, setSearch] = useState('');
  const SegmentList = segment === 'branch' ? BranchOverviewList : ShopList;
  return (
    <Screen>
      <OperatorHeader
        title={t('common.tabs.branches')}
        searchPlaceholder={t(`operator.${segment}.search`)}
        search={search}
        onSearchChange={setSearch}
      />
      <ListToolbar>
        <SegmentedControl
          options={[
            { value: 'branch', label: t('common.tabs.branches') },
            { value: 'shop', label: t('operator.shop.title') },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </ListToolbar>
      <SegmentList search={search} onClearSearch={() => setSearch('')} />
    </Screen>
  );
}
