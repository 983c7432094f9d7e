import type { Branch, NewBranch, OpeningHours } from '../../api';
import {
  toImageValue,
  type ImageValue,
} from '../../components/form/FormImageField';
import { formatCoordinates, parseCoordinates } from './parseCoordinates';
import { parsePostcodes } from './parsePostcodes';

export interface BranchValues {
  shopId: string;
  townId: string;
  name: string;
  street: string;
  postcode: string;
  phone: string;
  coordinates: string;
  image: ImageValue;
  openingHours: OpeningHours;
  offersDelivery: boolean;
  deliveryPostcodes: string;
  active: boolean;
}

export function toBranchValues(
  branch: Branch | undefined,
  defaultShopId = '',
): BranchValues {
  return {
    shopId: branch?.shopId ?? defaultShopId,
    townId: branch?.townId ?? '',
    name: branch?.name ?? '',
    street: branch?.street ?? '',
    postcode: branch?.postcode ?? '',
    phone: branch?.phone ?? '',
    coordinates: branch ? formatCoordinates(branch) : '',
    image: toImageValue(branch),
    openingHours: branch?.openingHours ?? {},
    offersDelivery: branch?.offersDelivery ?? false,
    deliveryPostcodes: branch?.deliveryPostcodes.join(', ') ?? '',
    active: branch?.active ?? true,
  };
}

export function toBranchFields(values: BranchValues): NewBranch {
  const coordinates = parseCoordinates(values.coordinates);
  if (!coordinates) {
    throw new Error(
      `toBranchFields received invalid coordinates "${values.coordinates}"`,
    );
  }
  return {
    ...coordinates,
    ...values.image,
    shopId: values.shopId,
    townId: values.townId,
    name: values.name.trim(),
    street: values.street.trim(),
    postcode: values.postcode.trim(),
    phone: values.phone.trim(),
    openingHours: values.openingHours,
    offersDelivery: values.offersDelivery,
    // Without delivery the field is hidden and not validated, so the stored postcodes stay.
    deliveryPostcodes: values.offersDelivery
      ? parsePostcodes(values.deliveryPostcodes)
      : undefined,
    active: values.active,
  };
}
