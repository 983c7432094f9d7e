import type { Item, NetQuantity, NewItem, VatPercent } from '../../api';
import { formatPriceInput } from '../../components/form/formatInput';
import {
  toImageValue,
  type ImageValue,
} from '../../components/form/FormImageField';
import {
  parseInteger,
  parseValidPrice,
} from '../../components/form/parseInput';
import { toFoodDeclaration, toFoodValues, type FoodValues } from './foodValues';

export interface ItemValues extends FoodValues {
  categoryId: string;
  name: string;
  description: string;
  image: ImageValue;
  price: string;
  vatPercent: VatPercent;
  netAmount: string;
  netUnit: NetQuantity['unit'];
  countryOfOrigin: string;
  leadTimeHours: string;
}

export function toItemValues(
  item: Item | undefined,
  defaultCategoryId = '',
): ItemValues {
  return {
    ...toFoodValues(item),
    categoryId: item?.categoryId ?? defaultCategoryId,
    name: item?.name ?? '',
    description: item?.description ?? '',
    image: toImageValue(item),
    price: formatPriceInput(item?.priceCents),
    vatPercent: item?.vatPercent ?? 7,
    netAmount: String(item?.netQuantity?.amount ?? ''),
    netUnit: item?.netQuantity?.unit ?? 'g',
    countryOfOrigin: item?.countryOfOrigin ?? '',
    leadTimeHours: String(item?.leadTimeHours || ''),
  };
}

export function toItemFields(values: ItemValues): NewItem {
  return {
    ...toFoodDeclaration(values),
    ...values.image,
    categoryId: values.categoryId,
    name: values.name.trim(),
    description: values.description.trim(),
    priceCents: parseValidPrice(values.price),
    vatPercent: values.vatPercent,
    netQuantity: values.netAmount.trim()
      ? { amount: parseInteger(values.netAmount), unit: values.netUnit }
      : null,
    countryOfOrigin: values.countryOfOrigin.trim() || null,
    leadTimeHours: parseInteger(values.leadTimeHours.trim() || '0'),
  };
}
