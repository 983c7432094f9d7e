import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  enumValues,
  useCreateShopMutation,
  useDeleteShopMutation,
  useListShopsQuery,
  useUpdateShopMutation,
  type Shop,
} from '../../../api';
import { Card } from '../../../components/Card';
import {
  CityField,
  PostcodeField,
  StreetField,
} from '../../../components/form/AddressFields';
import { FormSection } from '../../../components/form/FormSection';
import { FormSegmentedField } from '../../../components/form/FormSegmentedField';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormToggleField } from '../../../components/form/FormToggleField';
import { RecordFormScreen } from '../../../components/form/RecordFormScreen';
import { RecordLoader } from '../../../components/form/RecordLoader';
import {
  validateEmail,
  validateName,
} from '../../../components/form/validators';
import type { ScreenProps } from '../../../types/navigation';
import { toShopFields, toShopValues, validateVatId } from '../shopValues';

export function ShopFormScreen({ route }: ScreenProps<'ShopForm'>): ReactNode {
  const query = useListShopsQuery();
  return (
    <RecordLoader
      id={route.params.shopId}
      query={query}
      records={query.data?.data}
    >
      {shop => <ShopForm shop={shop} />}
    </RecordLoader>
  );
}

function ShopForm({ shop }: { shop?: Shop }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: toShopValues(shop) });
  const [createShop] = useCreateShopMutation();
  const [updateShop] = useUpdateShopMutation();
  const [deleteShop] = useDeleteShopMutation();

  return (
    <RecordFormScreen
      record={shop}
      keyPrefix="operator.shop"
      deleteMessage={t('operator.shop.deleteMessage')}
      form={form}
      toFields={toShopFields}
      onCreate={newShop => createShop({ newShop })}
      onUpdate={(id, shopPatch) => updateShop({ id, shopPatch })}
      onDelete={deleteShop}
    >
      <Card gap="lg">
        <FormSegmentedField
          form={form}
          name="shopType"
          label={t('operator.shop.type')}
          options={enumValues.ShopType.map(value => ({
            value,
            label: t(`common.shopType.${value}`),
          }))}
        />
        <FormTextField
          form={form}
          name="name"
          nextField="email"
          validate={validateName}
          label={t('forms.name')}
          autoCapitalize="words"
        />
        <FormTextField
          form={form}
          name="email"
          nextField="legalName"
          validate={validateEmail}
          label={t('operator.shop.email')}
          hint={t('operator.shop.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <FormSection
        title={t('operator.shop.sellerTitle')}
        description={t('operator.shop.sellerHint')}
      >
        <FormTextField
          form={form}
          name="legalName"
          nextField="street"
          validate={validateName}
          label={t('operator.shop.legalName')}
          autoCapitalize="words"
        />
        <StreetField form={form} name="street" nextField="postcode" />
        <PostcodeField form={form} name="postcode" nextField="city" />
        <CityField form={form} name="city" nextField="vatId" />
        <FormTextField
          form={form}
          name="vatId"
          isOptional
          validate={validateVatId}
          label={t('operator.shop.vatId')}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </FormSection>
      <Card>
        <FormToggleField
          form={form}
          name="active"
          label={t('operator.active')}
          hint={t('operator.shop.activeHint')}
        />
      </Card>
    </RecordFormScreen>
  );
}
