import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Branch } from '../../api';
import { DockedBar } from '../../components/DockedBar';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useServices } from '../../services/ServicesContext';
import type { MapMarker } from '../../services/types';
import { spacing } from '../../theme';
import { BranchStatusText } from '../components/BranchStatusText';
import { useTownBranches, useTownName } from '../useTown';

const thumbnailSize = 56;

function createMarker({ id, name, lat, lng }: Branch): MapMarker {
  return { id, title: name, lat, lng };
}

export function BranchMapScreen(): ReactNode {
  const { t } = useTranslation();
  const { BranchMap } = useServices();
  const branchesQuery = useTownBranches();
  const townName = useTownName();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return (
    <Screen>
      <ScreenHeader title={t('shops.map.title')} subtitle={townName} />
      <QueryContent query={branchesQuery}>
        {({ data: branches }) => (
          <>
            {BranchMap && (
              <BranchMap
                markers={branches.map(createMarker)}
                selectedId={selectedId}
                onSelect={setSelectedId}
              />
            )}
            <DockedBar>
              <View style={styles.selection}>
                <SelectedBranch
                  branch={branches.find(({ id }) => id === selectedId)}
                />
              </View>
            </DockedBar>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function SelectedBranch({ branch }: { branch?: Branch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const thumbnail = (
    <Thumbnail
      owner={branch ?? {}}
      fallback="storefront"
      size={thumbnailSize}
    />
  );
  if (!branch) {
    return (
      <ListRow
        leading={thumbnail}
        title={t('shops.map.hint')}
        subtitle={t('shops.map.hintDetail')}
      />
    );
  }
  return (
    <ListRow
      leading={thumbnail}
      title={branch.name}
      subtitle={
        <>
          <Text color="textSecondary">{branch.street}</Text>
          <BranchStatusText branch={branch} />
        </>
      }
      onPress={() => navigation.navigate('Menu', { branchId: branch.id })}
    />
  );
}

const styles = StyleSheet.create({
  selection: {
    minHeight: 88,
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
  },
});
