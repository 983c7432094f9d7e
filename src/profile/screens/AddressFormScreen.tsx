import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateAddressMutation,
  useDeleteAddressMutation,
  useUpdateAddressMutation,
  type AddressSnapshot,
} from '../../api';
import { Card } from '../../components/Card';
import {
  CityField,
  PhoneField,
  PostcodeField,
  StreetField,
} from '../../components/form/AddressFields';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import type { MutationResult } from '../../components/form/types';
import { validateNote } from '../../components/form/validators';
import { useTownName } from '../../shops/useTown';
import { useAddresses } from '../../store/cachedQueries';
import type { ScreenProps } from '../../types/navigation';

type AddressValues = Required<AddressSnapshot>;

const emptyValues = { street: '', postcode: '', phone: '', note: '' };

export function AddressFormScreen({
  route,
}: ScreenProps<'AddressForm'>): ReactNode {
  const { t } = useTranslation();
  const { addressId } = route.params;
  const address = useAddresses().data?.data.find(({ id }) => id === addressId);
  const townName = useTownName();
  const form = useForm<AddressValues>({
    defaultValues: { ...emptyValues, city: townName ?? '', ...address },
  });
  const [createAddress] = useCreateAddressMutation();
  const [updateAddress] = useUpdateAddressMutation();
  const [deleteAddress] = useDeleteAddressMutation();

  function saveAddress(values: AddressValues): Promise<MutationResult> {
    const fields = {
      street: values.street.trim(),
      postcode: values.postcode.trim(),
      city: values.city.trim(),
      phone: values.phone.trim(),
      note: values.note.trim() || null,
    };
    return addressId
      ? updateAddress({ id: addressId, addressPatch: fields })
      : createAddress({ newAddress: fields });
  }

  const deletion = addressId
    ? {
        label: t('addresses.delete'),
        confirmTitle: t('addresses.deleteTitle'),
        confirmMessage: t('addresses.deleteMessage'),
        onDelete: () =>
          deleteAddress({ id: addressId })
            .unwrap()
            .then(() => t('addresses.deleted')),
      }
    : undefined;

  return (
    <FormScreen
      title={t(addressId ? 'addresses.editTitle' : 'addresses.newTitle')}
      form={form}
      onSubmit={saveAddress}
      deletion={deletion}
    >
      <Card gap="lg">
        <StreetField
          form={form}
          name="street"
          nextField="postcode"
          autoComplete="street-address"
        />
        <PostcodeField
          form={form}
          name="postcode"
          nextField="city"
          autoComplete="postal-code"
        />
        <CityField
          form={form}
          name="city"
          nextField="phone"
          textContentType="addressCity"
        />
      </Card>
      <Card gap="lg">
        <PhoneField
          form={form}
          name="phone"
          nextField="note"
          hint={t('addresses.phoneHint')}
          autoComplete="tel"
        />
        <FormTextField
          form={form}
          name="note"
          isOptional
          validate={validateNote}
          label={t('addresses.note')}
          placeholder={t('addresses.notePlaceholder')}
          enterKeyHint="done"
        />
      </Card>
    </FormScreen>
  );
}
