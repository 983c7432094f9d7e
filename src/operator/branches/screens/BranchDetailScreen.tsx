import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListAllBranchesQuery, type Branch } from '../../../api';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { callPhoneNumber } from '../../../components/openLink';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { BranchLoader } from '../../../staff/branchControls/components/BranchLoader';
import type { ScreenProps } from '../../../types/navigation';
import { BranchLinks } from '../components/BranchLinks';
import { BranchSetupCard } from '../components/BranchSetupCard';

export function BranchDetailScreen({
  route,
}: ScreenProps<'BranchDetail'>): ReactNode {
  const { t } = useTranslation();
  const { branchId } = route.params;
  const overviewsQuery = useListAllBranchesQuery();
  const overview = overviewsQuery.data?.data.find(({ id }) => id === branchId);
  const title = t('operator.branch.label');

  return (
    <BranchLoader branchId={branchId} title={title}>
      {(branch, branchQuery) => (
        <Screen>
          <ScreenHeader title={title} />
          <ScrollContent
            onRefresh={() =>
              Promise.all([branchQuery.refetch(), overviewsQuery.refetch()])
            }
          >
            <BranchSummary branch={branch} />
            {overview && (
              <BranchSetupCard
                branch={branch}
                missingSteps={overview.missingSetupSteps}
              />
            )}
            <BranchLinks branch={branch} overview={overview} />
          </ScrollContent>
        </Screen>
      )}
    </BranchLoader>
  );
}

function BranchSummary({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Card gap="md">
      <Row gap="md">
        <Thumbnail owner={branch} fallback="storefront" size={72} />
        <Column fill gap="xxs">
          <SectionHeader title={branch.name} />
          <Text color="textSecondary">{`${branch.street}\n${branch.postcode} ${branch.townName}`}</Text>
        </Column>
      </Row>
      <Row wrap gap="sm">
        <Button
          label={t('common.edit')}
          icon="create-outline"
          variant="tint"
          size="medium"
          onPress={() =>
            navigation.navigate('BranchForm', { branchId: branch.id })
          }
          style={styles.button}
        />
        <Button
          label={t('operator.branch.call')}
          icon="call-outline"
          variant="secondary"
          size="medium"
          onPress={() => callPhoneNumber(branch.phone)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
