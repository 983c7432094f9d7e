import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Branch } from '../../api';
import { Button } from '../../components/Button';
import { getErrorText } from '../../components/errorText';
import { Column, Row } from '../../components/Layout';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { OptionTile } from '../../components/OptionTile';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useStackNavigation } from '../../components/useStackNavigation';
import { AddressRow } from '../../profile/components/AddressRow';
import { useAddresses } from '../../store/cachedQueries';
import { useAppDispatch } from '../../store/hooks';
import { fulfillmentChanged } from '../../store/slices/cartSlice';
import { spacing } from '../../theme';
import { isAddressServed } from '../useDeliveryAddress';

interface AddressSheetProps {
  branch?: Branch;
  selectedId?: string;
  isOpen: boolean;
  onAdd: () => void;
  onClose: () => void;
}

export function AddressSheet({
  branch,
  selectedId,
  isOpen,
  onAdd,
  onClose,
}: AddressSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { data: addresses, error, refetch } = useAddresses();

  function chooseAddress(addressId: string): void {
    onClose();
    dispatch(fulfillmentChanged({ addressId }));
  }

  function editAddress(addressId: string): void {
    onClose();
    navigation.navigate('AddressForm', { addressId });
  }

  function addAddress(): void {
    onClose();
    onAdd();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('cart.address.title')}
      footer={
        <Button
          label={t('cart.address.add')}
          icon="add"
          variant={selectedId ? 'tint' : 'primary'}
          onPress={addAddress}
        />
      }
    >
      {branch && (
        <Text color="textSecondary">
          {t('cart.address.servedPostcodes', {
            name: branch.name,
            postcodes: branch.deliveryPostcodes.join(', '),
          })}
        </Text>
      )}
      {!addresses && error && (
        <Notice
          tone="danger"
          message={getErrorText(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {addresses?.data.map(address => (
        <Row key={address.id} gap="xs">
          <Column fill>
            <OptionTile
              isSelected={address.id === selectedId}
              onPress={() => chooseAddress(address.id)}
              style={styles.tile}
            >
              <AddressRow
                address={address}
                icon={
                  address.id === selectedId
                    ? 'checkmark-circle'
                    : 'home-outline'
                }
              />
              {!isAddressServed(address, branch) && (
                <Text
                  variant="captionStrong"
                  color="danger"
                  style={styles.warning}
                >
                  {t('errors.postcode_not_served')}
                </Text>
              )}
            </OptionTile>
          </Column>
          <IconButton
            icon="create-outline"
            variant="subtle"
            label={t('cart.address.edit', { street: address.street })}
            onPress={() => editAddress(address.id)}
          />
        </Row>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: 0, paddingVertical: 0 },
  warning: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
