import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Menu } from '../../api';
import { Artwork } from '../../components/Artwork';
import { BrandGradient } from '../../components/BrandGradient';
import { cardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useFormatters } from '../../i18n/formatters';
import { productIllustrations, radii, spacing } from '../../theme';
import {
  calculateMinimumCents,
  isSnackAvailable,
} from '../configurator/selections';
import { findSnackItem } from '../menuEntries';

const illustrationKey = 'cheese-roll';

/** Renders nothing for a menu without a configurator. */
export function SnackBanner({ menu }: { menu: Menu }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useStackNavigation();
  const item = findSnackItem(menu);
  if (!item) {
    return null;
  }
  if (!isSnackAvailable(item, menu.componentGroups)) {
    return (
      <View style={[styles.container, cardStyles.card]}>
        <ListRow
          leading={<Thumbnail owner={{ illustrationKey }} isDimmed />}
          title={t('menu.snackBanner.title')}
          subtitle={t('menu.item.unavailable')}
          isDimmed
        />
      </View>
    );
  }
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Configurator', { branchId: menu.branchId })
      }
      style={styles.container}
    >
      <BrandGradient style={styles.banner}>
        <Column fill gap="xxs" style={styles.text}>
          <Row gap="xs">
            <Text variant="heading" color="textInverse" style={styles.title}>
              {t('menu.snackBanner.title')}
            </Text>
            <Icon name="chevron-forward" size={18} color="textInverse" />
          </Row>
          <Text color="textInverse">
            {t('menu.snackBanner.price', {
              price: formatPrice(
                calculateMinimumCents(item, menu.componentGroups),
              ),
            })}
          </Text>
        </Column>
        <Artwork
          source={productIllustrations[illustrationKey]}
          style={styles.artwork}
        />
      </BrandGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.lg, marginHorizontal: spacing.lg },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
  },
  text: { paddingVertical: spacing.md },
  title: { flexShrink: 1 },
  artwork: { width: '31%', height: 104, marginVertical: -10 },
});
