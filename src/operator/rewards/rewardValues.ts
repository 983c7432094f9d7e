import type { NewReward, Reward } from '../../api';
import { formatPriceInput } from '../../components/form/formatInput';
import {
  toImageValue,
  type ImageValue,
} from '../../components/form/FormImageField';
import {
  parseInteger,
  parseValidPrice,
} from '../../components/form/parseInput';

interface RewardValues {
  name: string;
  description: string;
  image: ImageValue;
  pointCost: string;
  value: string;
  stock: string;
  active: boolean;
}

export function toRewardValues(reward: Reward | undefined): RewardValues {
  return {
    name: reward?.name ?? '',
    description: reward?.description ?? '',
    image: toImageValue(reward),
    pointCost: String(reward?.pointCost ?? ''),
    value: formatPriceInput(reward?.valueCents),
    stock: String(reward?.stock ?? ''),
    active: reward?.active ?? true,
  };
}

export function toRewardFields(values: RewardValues): NewReward {
  return {
    ...values.image,
    name: values.name.trim(),
    description: values.description.trim(),
    pointCost: parseInteger(values.pointCost),
    valueCents: parseValidPrice(values.value),
    stock: values.stock.trim() ? parseInteger(values.stock) : null,
    active: values.active,
  };
}
