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
} from '../../../api';
import { Card } from '../../../components/Card';
import { createDeletion } from '../../../components/form/createDeletion';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormSegmentedField } from '../../../components/form/FormSegmentedField';
import { FormTextField } from '../../../components/form/FormTextField';
import { RecordLoader } from '../../../components/form/RecordLoader';
import type { MutationResult } from '../../../components/form/types';
import {
  validateDescription,
  validateName,
} from '../../../components/form/validators';
import { usePagination } from '../../../components/usePagination';
import type { ScreenProps } from '../../../types/navigation';

type RecommendationValues = Required<Omit<Recommendation, 'id' | 'createdAt'>>;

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

  function saveRecommendation(
    values: RecommendationValues,
  ): Promise<MutationResult> {
    const names = {
      shopName: values.shopName.trim(),
      townName: values.townName.trim(),
    };
    const note = values.note.trim();
    return recommendation
      ? updateRecommendation({
          id: recommendation.id,
          recommendationPatch: {
            ...names,
            note: note || null,
            status: values.status,
          },
        })
      : createRecommendation({
          newRecommendation: { ...names, note: note || undefined },
        });
  }

  return (
    <FormScreen
      title={t(
        recommendation
          ? 'operator.recommendation.editTitle'
          : 'operator.recommendation.newTitle',
      )}
      form={form}
      onSubmit={saveRecommendation}
      deletion={createDeletion(
        recommendation && {
          id: recommendation.id,
          name: recommendation.shopName,
        },
        deleteRecommendation,
        {
          label: t('operator.recommendation.delete'),
          confirmMessage: t('operator.recommendation.deleteMessage'),
        },
      )}
    >
      {recommendation && (
        <Card>
          <FormSegmentedField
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
    </FormScreen>
  );
}
