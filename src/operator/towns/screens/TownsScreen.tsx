import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAllTownsQuery, type Town } from '../../../api';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { RecordList } from '../../../components/RecordList';
import { Screen } from '../../../components/Screen';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { matchesSearch } from '../../../i18n/search';
import { groupIntoSections } from '../../components/groupIntoSections';
import { OperatorHeader } from '../../components/OperatorHeader';
import { ActiveBadge, RowDetails } from '../../components/RowDetails';

export function TownsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const townsQuery = useListAllTownsQuery();
  const [search, setSearch] = useState('');

  function getStateName(town: Town): string {
    return t(`operator.federalStates.${town.federalState}`);
  }

  function openForm(town?: Town): void {
    navigation.navigate('TownForm', { townId: town?.id });
  }

  return (
    <Screen>
      <OperatorHeader
        title={t('common.tabs.towns')}
        searchPlaceholder={t('operator.town.search')}
        search={search}
        onSearchChange={setSearch}
      />
      <QueryContent query={townsQuery}>
        {({ data: towns }) => (
          <RecordList
            sections={groupIntoSections(
              towns.filter(town =>
                matchesSearch(search, town.name, getStateName(town)),
              ),
              getStateName,
            )}
            search={search}
            onClearSearch={() => setSearch('')}
            renderRow={town => (
              <ListRow
                title={town.name}
                leading={
                  <IconCircle
                    icon="location-outline"
                    tone={town.active ? 'primary' : 'neutral'}
                  />
                }
                subtitle={
                  <RowDetails
                    text={t('operator.branch.count', {
                      count: town.branchCount,
                    })}
                  >
                    {!town.active && <ActiveBadge isActive={false} />}
                  </RowDetails>
                }
                onPress={() => openForm(town)}
              />
            )}
            onRefresh={townsQuery.refetch}
            addAction={{
              label: t('operator.town.label'),
              accessibilityLabel: t('operator.town.newTitle'),
              onPress: openForm,
            }}
            emptyState={{
              illustration: 'storefront',
              title: t('operator.town.emptyTitle'),
              message: t('operator.town.emptyMessage'),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
