import { useEffect, useRef } from 'react';
import type { Address, Branch } from '../api';
import { useStackNavigation } from '../components/useStackNavigation';
import { useAddresses } from '../store/cachedQueries';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  fulfillmentChanged,
  selectFulfillment,
} from '../store/slices/cartSlice';

interface DeliveryAddress {
  /** The chosen address, or else the first one that the branch serves, or else the first one. */
  address?: Address;
  /** Opens the address form, and chooses the address that it creates. */
  addAddress: () => void;
}

export function isAddressServed(address: Address, branch?: Branch): boolean {
  return branch?.deliveryPostcodes.includes(address.postcode) ?? true;
}

export function useDeliveryAddress(branch?: Branch): DeliveryAddress {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { addressId } = useAppSelector(selectFulfillment);
  const addresses = useAddresses().data?.data;
  const idsBeforeAddingRef = useRef<string[]>(undefined);

  useEffect(() => {
    const knownIds = idsBeforeAddingRef.current;
    const newAddress =
      knownIds && addresses?.find(({ id }) => !knownIds.includes(id));
    if (newAddress) {
      idsBeforeAddingRef.current = undefined;
      dispatch(fulfillmentChanged({ addressId: newAddress.id }));
    }
  }, [addresses, dispatch]);

  return {
    address:
      addresses?.find(({ id }) => id === addressId) ??
      addresses?.find(address => isAddressServed(address, branch)) ??
      addresses?.[0],
    addAddress() {
      idsBeforeAddingRef.current = addresses?.map(({ id }) => id);
      navigation.navigate('AddressForm', {});
    },
  };
}
