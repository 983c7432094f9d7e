import { limits, type NewShop, type Shop } from '../../api';
import { i18n } from '../../i18n';

type ShopValues = Required<Omit<Shop, 'id'>>;

function normalizeVatId(text: string): string {
  return text.toUpperCase().replace(/[\s.-]/g, '');
}

export function validateVatId(text: string): string | undefined {
  return new RegExp(limits.VatId.pattern).test(normalizeVatId(text))
    ? undefined
    : i18n.t('operator.shop.vatIdInvalid');
}

export function toShopValues(shop: Shop | undefined): ShopValues {
  return {
    name: shop?.name ?? '',
    shopType: shop?.shopType ?? 'bakery',
    legalName: shop?.legalName ?? '',
    street: shop?.street ?? '',
    postcode: shop?.postcode ?? '',
    city: shop?.city ?? '',
    email: shop?.email ?? '',
    vatId: shop?.vatId ?? '',
    active: shop?.active ?? true,
  };
}

export function toShopFields(values: ShopValues): NewShop {
  return {
    ...values,
    name: values.name.trim(),
    legalName: values.legalName.trim(),
    street: values.street.trim(),
    postcode: values.postcode.trim(),
    city: values.city.trim(),
    email: values.email.trim(),
    vatId: normalizeVatId(values.vatId) || null,
  };
}
