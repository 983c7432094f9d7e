import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  enumValues,
  useCreateRecommendationMutation,
  useDeleteRecommendationMutation,
  useRecommendationsInfiniteQuery,
  useUpdateRecommendationMutation,
  type Recommendation,
  type RecommendationPatch,
} from '../../../api';
import { Card } from '../../../components/Card';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { RecordFormScreen } from '../../../components/form/RecordFormScreen';
import { RecordLoader } from '../../../components/form/RecordLoader';
import {
  validateDescription,
  validateName,
} from '../../../components/form/validators';
import { usePagination } from '../../../components/usePagination';
import type { ScreenProps } from '../../../types/navigation';

type RecommendationValues = Required<Omit<Recommendation, 'id' | 'createdAt'>>;

function toRecommendationFields(
  values: RecommendationValues,
): Required<RecommendationPatch> {
  return {
    shopName: values.shopName.trim(),
    townName: values.townName.trim(),
    note: values.note.trim() || null,
    status: values.status,
  };
}

export function RecommendationFormScreen({
  route,
}: ScreenProps<'RecommendationForm'>): ReactNode {
  const query = useRecommendationsInfiniteQuery(route.params.filter);
  const { entries } = usePagination(query);
  return (
    <RecordLoader
      id={route.params.recommendationId}
      query={query}
      records={entries}
    >
      {recommendation => <RecommendationForm recommendation={recommendation} />}
    </RecordLoader>
  );
}

function RecommendationForm({
  recommendation,
}: {
  recommendation?: Recommendation;
}): ReactNode {
  const { t } = useTranslation();
  const form = useForm<RecommendationValues>({
    defaultValues: {
      shopName: '',
      townName: '',
      note: '',
      status: 'new',
      ...recommendation,
    },
  });
  const [createRecommendation] = useCreateRecommendationMutation();
  const [updateRecommendation] = useUpdateRecommendationMutation();
  const [deleteRecommendation] = useDeleteRecommendationMutation();

  return (
    <RecordFormScreen
      record={
        recommendation && {
          id: recommendation.id,
          name: recommendation.shopName,
        }
      }
      keyPrefix="operator.recommendation"
      deleteMessage={t('operator.recommendation.deleteMessage')}
      form={form}
      toFields={toRecommendationFields}
      onCreate={({ shopName, townName, note }) =>
        createRecommendation({
          newRecommendation: { shopName, townName, note: note ?? undefined },
        })
      }
      onUpdate={(id, recommendationPatch) =>
        updateRecommendation({ id, recommendationPatch })
      }
      onDelete={deleteRecommendation}
    >
      {recommendation && (
        <Card>
          <FormSelectField
            form={form}
            name="status"
            label={t('operator.recommendation.status')}
            options={enumValues.RecommendationStatus.map(value => ({
              value,
              label: t(`operator.recommendation.statuses.${value}`),
            }))}
          />
        </Card>
      )}
      <Card gap="lg">
        <FormTextField
          form={form}
          name="shopName"
          nextField="townName"
          validate={validateName}
          label={t('shops.recommend.shopName')}
          autoCapitalize="words"
        />
        <FormTextField
          form={form}
          name="townName"
          nextField="note"
          validate={validateName}
          label={t('operator.town.label')}
          autoCapitalize="words"
        />
        <FormTextField
          form={form}
          name="note"
          isOptional
          multiline
          validate={validateDescription}
          label={t('operator.recommendation.note')}
        />
      </Card>
    </RecordFormScreen>
  );
}
