import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AddressSnapshot } from '../../../api';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { callPhoneNumber } from '../../../components/openLink';
import { Text } from '../../../components/Text';
import { colors, radii } from '../../../theme';
import { CustomerNote } from './CustomerNote';

export function DeliveryAddress({
  address,
}: {
  address: AddressSnapshot;
}): ReactNode {
  const { t } = useTranslation();
  const { street, postcode, city, phone, note } = address;
  return (
    <Column gap="xs" padding="md" style={styles.panel}>
      <Row gap="sm">
        <Column fill>
          <Text variant="label">{street}</Text>
          <Text variant="bodyLarge">
            {postcode} {city}
          </Text>
          <Text variant="bodyLarge" color="textSecondary">
            {phone}
          </Text>
        </Column>
        <IconButton
          icon="call"
          variant="tint"
          label={t('queue.card.call', { phone })}
          onPress={() => callPhoneNumber(phone)}
        />
      </Row>
      <CustomerNote note={note} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.input, backgroundColor: colors.background },
});
