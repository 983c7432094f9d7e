import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  limits,
  useCreateRewardMutation,
  useDeleteRewardMutation,
  useListAllRewardsQuery,
  useUpdateRewardMutation,
  type Reward,
} from '../../../api';
import { Card } from '../../../components/Card';
import { FormImageField } from '../../../components/form/FormImageField';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormToggleField } from '../../../components/form/FormToggleField';
import { RecordFormScreen } from '../../../components/form/RecordFormScreen';
import { RecordLoader } from '../../../components/form/RecordLoader';
import {
  createIntegerValidator,
  validateDescription,
  validateName,
  validatePrice,
} from '../../../components/form/validators';
import type { ScreenProps } from '../../../types/navigation';
import { toRewardFields, toRewardValues } from '../rewardValues';

const validatePointCost = createIntegerValidator(limits.PointCost);
const validateStock = createIntegerValidator(limits.Stock);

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

  return (
    <RecordFormScreen
      record={reward}
      keyPrefix="operator.reward"
      deleteMessage={t('operator.reward.deleteMessage')}
      form={form}
      toFields={toRewardFields}
      onCreate={newReward => createReward({ newReward })}
      onUpdate={(id, rewardPatch) => updateReward({ id, rewardPatch })}
      onDelete={deleteReward}
    >
      <Card gap="lg">
        <FormImageField form={form} name="image" fallback="gift-box" />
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
    </RecordFormScreen>
  );
}
