import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Branch } from '../../../api';
import { Button } from '../../../components/Button';
import { cardStyles } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { callPhoneNumber } from '../../../components/openLink';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { OwnerImage } from '../../../components/Thumbnail';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { radii } from '../../../theme';

export function BranchSummaryCard({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Column style={cardStyles.card}>
      <OwnerImage owner={branch} fallback="storefront" style={styles.cover} />
      <Column gap="md" padding="lg">
        <Column gap="xxs">
          <SectionHeader title={branch.name} />
          <Text color="textSecondary">{`${branch.street}, ${branch.postcode}\u00a0${branch.townName}`}</Text>
        </Column>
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
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 2.8,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  button: { flexGrow: 1 },
});
