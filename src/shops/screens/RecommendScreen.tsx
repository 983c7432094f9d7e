import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCreateRecommendationMutation, type RequestError } from '../../api';
import { Artwork } from '../../components/Artwork';
import { BrandGradient } from '../../components/BrandGradient';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import {
  validateDescription,
  validateName,
} from '../../components/form/validators';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/slices/sessionSlice';
import { radii, spacing, stateIllustrations } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { useTownName } from '../useTown';

interface RecommendationValues {
  shopName: string;
  townName: string;
  note: string;
}

export function RecommendScreen({
  route,
}: ScreenProps<'Recommend'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const townName = useTownName();
  const [createRecommendation] = useCreateRecommendationMutation();
  const form = useForm<RecommendationValues>({
    defaultValues: {
      shopName: route.params.shopName ?? '',
      townName: townName ?? '',
      note: '',
    },
  });

  async function sendRecommendation(
    values: RecommendationValues,
  ): Promise<{ error?: RequestError } | undefined> {
    if (!isSignedIn) {
      navigation.navigate('SignIn');
      return undefined;
    }
    return createRecommendation({
      newRecommendation: {
        shopName: values.shopName.trim(),
        townName: values.townName.trim(),
        note: values.note.trim() || undefined,
      },
    });
  }

  return (
    <FormScreen
      title={t('shops.recommend.title')}
      form={form}
      onSubmit={sendRecommendation}
      submitLabel={t(
        isSignedIn ? 'shops.recommend.submit' : 'shops.recommend.signIn',
      )}
      successMessage={t('shops.recommend.success')}
    >
      <Introduction />
      <Card gap="lg">
        <FormTextField
          form={form}
          name="shopName"
          label={t('shops.recommend.shopName')}
          icon="storefront-outline"
          autoCapitalize="words"
          validate={validateName}
          nextField="townName"
        />
        <FormTextField
          form={form}
          name="townName"
          label={t('shops.recommend.townName')}
          icon="location-outline"
          autoCapitalize="words"
          validate={validateName}
          nextField="note"
        />
        <FormTextField
          form={form}
          name="note"
          label={t('shops.recommend.note')}
          placeholder={t('shops.recommend.notePlaceholder')}
          validate={validateDescription}
          isOptional
          multiline
        />
      </Card>
    </FormScreen>
  );
}

function Introduction(): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <BrandGradient variant="artwork" style={styles.introduction}>
      <Column fill gap="xs">
        <Text variant="heading">{t('shops.recommend.prompt')}</Text>
        <Text color="textSecondary">{t('shops.recommend.introduction')}</Text>
      </Column>
      {!isTextLarge && (
        <Artwork
          source={stateIllustrations.storefront}
          style={styles.artwork}
        />
      )}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  artwork: { width: 88, height: 88 },
});
