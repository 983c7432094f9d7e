import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useListAllTownsQuery,
  useListShopsQuery,
  type QueryState,
} from '../../../api';
import { Card } from '../../../components/Card';
import { getErrorText } from '../../../components/errorText';
import {
  PhoneField,
  PostcodeField,
  StreetField,
} from '../../../components/form/AddressFields';
import { toFieldOptions } from '../../../components/form/fieldOptions';
import { FormImageField } from '../../../components/form/FormImageField';
import { FormSection } from '../../../components/form/FormSection';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormToggleField } from '../../../components/form/FormToggleField';
import { validateName } from '../../../components/form/validators';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { OpeningHoursEditor } from '../../../staff/branchControls/components/OpeningHoursEditor';
import { spacing } from '../../../theme';
import type { BranchValues } from '../branchValues';
import { validateCoordinates } from '../parseCoordinates';
import { parsePostcodes, validatePostcodes } from '../parsePostcodes';
import { CopyHoursButton } from './CopyHoursButton';

interface SectionProps {
  form: UseFormReturn<BranchValues>;
}

/** Explains why a select field has no options. */
function OptionsError({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (query.data || !query.error) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={getErrorText(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

export function IdentitySection({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const shopsQuery = useListShopsQuery();
  return (
    <Card gap="lg">
      <OptionsError query={shopsQuery} />
      <FormSelectField
        form={form}
        name="shopId"
        label={t('operator.shop.label')}
        options={toFieldOptions(shopsQuery.data?.data)}
        addAction={{
          label: t('operator.shop.newTitle'),
          onPress: () => navigation.navigate('ShopForm', {}),
        }}
      />
      <FormTextField
        form={form}
        name="name"
        nextField="phone"
        validate={validateName}
        label={t('forms.name')}
        hint={t('operator.branch.nameHint')}
        autoCapitalize="words"
      />
      <PhoneField form={form} name="phone" />
      <FormImageField form={form} name="image" isCover fallback="storefront" />
    </Card>
  );
}

export function LocationSection({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const townsQuery = useListAllTownsQuery();
  return (
    <FormSection title={t('operator.branch.locationTitle')}>
      <OptionsError query={townsQuery} />
      <FormSelectField
        form={form}
        name="townId"
        label={t('operator.town.label')}
        options={toFieldOptions(townsQuery.data?.data)}
        addAction={{
          label: t('operator.town.newTitle'),
          onPress: () => navigation.navigate('TownForm', {}),
        }}
      />
      <StreetField form={form} name="street" nextField="postcode" />
      <PostcodeField form={form} name="postcode" nextField="coordinates" />
      <FormTextField
        form={form}
        name="coordinates"
        validate={validateCoordinates}
        label={t('operator.branch.coordinates')}
        hint={t('operator.branch.coordinatesHint')}
        icon="navigate-outline"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormSection>
  );
}

export function HoursSection({
  form,
  isNewBranch,
}: SectionProps & { isNewBranch: boolean }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: 'openingHours' });
  const shopId = useWatch({ control: form.control, name: 'shopId' });
  return (
    <>
      <SectionHeader
        title={t('operator.branch.hoursTitle')}
        style={styles.hoursHeader}
      />
      {isNewBranch && <CopyHoursButton shopId={shopId} onCopy={onChange} />}
      <OpeningHoursEditor value={value} onChange={onChange} />
    </>
  );
}

export function DeliverySection({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const [offersDelivery, postcodesText] = useWatch({
    control: form.control,
    name: ['offersDelivery', 'deliveryPostcodes'],
  });
  return (
    <Card gap="lg">
      <FormToggleField
        form={form}
        name="offersDelivery"
        label={t('common.orderMode.delivery')}
        hint={t('operator.branch.deliveryHint')}
      />
      {offersDelivery && (
        <FormTextField
          form={form}
          name="deliveryPostcodes"
          multiline
          validate={validatePostcodes}
          label={t('operator.branch.postcodes')}
          hint={t('operator.branch.postcodesHint', {
            count: parsePostcodes(postcodesText).length,
          })}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hoursHeader: { marginTop: spacing.sm },
});
