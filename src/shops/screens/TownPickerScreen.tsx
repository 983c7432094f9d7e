import { useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Town } from '../../api';
import { BackButton } from '../../components/BackButton';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { GradientHeader } from '../../components/GradientHeader';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useStackNavigation } from '../../components/useStackNavigation';
import { matchesSearch } from '../../i18n/search';
import { useTowns } from '../../store/cachedQueries';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTownId } from '../../store/selectors';
import { settingsChanged } from '../../store/slices/settingsSlice';

/** Returns the matching towns, those with a partner first. */
function findTowns(towns: Town[], search: string): Town[] {
  const matches = towns.filter(town => matchesSearch(search, town.name));
  return [
    ...matches.filter(town => town.branchCount > 0),
    ...matches.filter(town => town.branchCount === 0),
  ];
}

export function TownPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const isFirstLaunch = useRoute().name === 'FirstTown';
  const selectedTownId = useAppSelector(selectTownId);
  const townsQuery = useTowns();
  const [search, setSearch] = useState('');
  const towns = findTowns(townsQuery.data?.data ?? [], search);

  function selectTown(townId: string): void {
    dispatch(settingsChanged({ townId }));
    if (!isFirstLaunch) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <GradientHeader
        title={t('shops.townPicker.title')}
        leading={!isFirstLaunch && <BackButton variant="onHeader" />}
      >
        <SearchField
          placeholder={t('shops.townPicker.search')}
          value={search}
          onChangeText={setSearch}
        />
      </GradientHeader>
      <QueryContent query={townsQuery}>
        {() => (
          <List
            data={towns}
            keyExtractor={town => town.id}
            onRefresh={townsQuery.refetch}
            renderItem={({ item: town, index }) => (
              <CardSegment
                isFirst={index === 0}
                isLast={index === towns.length - 1}
              >
                <ListRow
                  icon={
                    town.id === selectedTownId
                      ? 'checkmark-circle'
                      : 'location-outline'
                  }
                  title={town.name}
                  subtitle={t('shops.townPicker.branchCount', {
                    count: town.branchCount,
                  })}
                  onPress={() => selectTown(town.id)}
                />
              </CardSegment>
            )}
            emptyState={
              <EmptyState
                illustration="storefront"
                title={t('shops.townPicker.emptyTitle')}
                message={t('shops.townPicker.emptyMessage')}
                action={{
                  label: t('shops.townPicker.showAll'),
                  onPress: () => setSearch(''),
                }}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
