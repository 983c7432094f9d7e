import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardStyles } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Thumbnail } from '../../components/Thumbnail';
import { useStackNavigation } from '../../components/useStackNavigation';
import { spacing } from '../../theme';

export function RecommendCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View style={[cardStyles.card, styles.card]}>
      <ListRow
        leading={
          <Thumbnail owner={{ illustrationKey: 'storefront' }} size={56} />
        }
        title={t('shops.recommend.title')}
        subtitle={t('shops.recommend.prompt')}
        onPress={() => navigation.navigate('Recommend', {})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
