import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  limits,
  useCreateRewardMutation,
  useDeleteRewardMutation,
  useListAllRewardsQuery,
  useUpdateRewardMutation,
  type NewReward,
  type Reward,
} from '../../../api';
import { Card } from '../../../components/Card';
import { getChangedFields } from '../../../components/form/changedFields';
import { createDeletion } from '../../../components/form/createDeletion';
import { formatPriceInput } from '../../../components/form/formatInput';
import {
  FormImageField,
  toImageValue,
  type ImageValue,
} from '../../../components/form/FormImageField';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormToggleField } from '../../../components/form/FormToggleField';
import {
  parseInteger,
  parseValidPrice,
} from '../../../components/form/parseInput';
import { RecordLoader } from '../../../components/form/RecordLoader';
import type { MutationResult } from '../../../components/form/types';
import {
  createIntegerValidator,
  validateDescription,
  validateName,
  validatePrice,
} from '../../../components/form/validators';
import type { ScreenProps } from '../../../types/navigation';

interface RewardValues {
  name: string;
  description: string;
  image: ImageValue;
  pointCost: string;
  value: string;
  stock: string;
  active: boolean;
}

const validatePointCost = createIntegerValidator(limits.PointCost);
const validateStock = createIntegerValidator(limits.Stock);

function toRewardValues(reward: Reward | undefined): RewardValues {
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

function toRewardFields(values: RewardValues): NewReward {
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

export function RewardFormScreen({
  route,
}: ScreenProps<'RewardForm'>): ReactNode {
  const query = useListAllRewardsQuery();
  return (
    <RecordLoader
      id={route.params.rewardId}
      query={query}
      records={query.data?.data}
    >
      {reward => <RewardForm reward={reward} />}
    </RecordLoader>
  );
}

function RewardForm({ reward }: { reward?: Reward }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: toRewardValues(reward) });
  const [createReward] = useCreateRewardMutation();
  const [updateReward] = useUpdateRewardMutation();
  const [deleteReward] = useDeleteRewardMutation();

  function saveReward(values: RewardValues): Promise<MutationResult> {
    return reward
      ? updateReward({
          id: reward.id,
          rewardPatch: getChangedFields(form, toRewardFields),
        })
      : createReward({ newReward: toRewardFields(values) });
  }

  return (
    <FormScreen
      title={t(
        reward ? 'operator.reward.editTitle' : 'operator.reward.newTitle',
      )}
      form={form}
      onSubmit={saveReward}
      deletion={createDeletion(reward, deleteReward, {
        label: t('operator.reward.delete'),
        confirmMessage: t('operator.reward.deleteMessage'),
      })}
    >
      <Card gap="lg">
        <FormTextField
          form={form}
          name="name"
          nextField="description"
          validate={validateName}
          label={t('forms.name')}
        />
        <FormTextField
          form={form}
          name="description"
          isOptional
          multiline
          validate={validateDescription}
          label={t('forms.description')}
        />
        <FormImageField form={form} name="image" fallback="gift-box" />
      </Card>
      <Card gap="lg">
        <FormTextField
          form={form}
          name="pointCost"
          nextField="value"
          validate={validatePointCost}
          label={t('operator.reward.pointCost')}
          inputMode="numeric"
          suffix={t('operator.reward.points')}
        />
        <FormTextField
          form={form}
          name="value"
          nextField="stock"
          validate={validatePrice}
          label={t('operator.reward.value')}
          hint={t('operator.reward.valueHint')}
          inputMode="decimal"
          suffix="€"
        />
        <FormTextField
          form={form}
          name="stock"
          isOptional
          validate={validateStock}
          label={t('operator.reward.stock')}
          hint={t('operator.reward.stockHint')}
          inputMode="numeric"
        />
      </Card>
      <Card>
        <FormToggleField
          form={form}
          name="active"
          label={t('operator.active')}
          hint={t('operator.reward.activeHint')}
        />
      </Card>
    </FormScreen>
  );
}
