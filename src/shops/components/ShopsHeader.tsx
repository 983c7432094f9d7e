import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge, countBadgeStyles } from '../../components/CountBadge';
import { GradientHeader } from '../../components/GradientHeader';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectCartUnitCount } from '../../store/slices/cartSlice';
import { minTouchSize } from '../../theme';
import { useTownName } from '../useTown';

interface ShopsHeaderProps {
  hasBranches: boolean;
  children?: ReactNode;
}

export function ShopsHeader({
  hasBranches,
  children,
}: ShopsHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { BranchMap } = useServices();
  return (
    <GradientHeader
      title={<TownButton />}
      actions={
        <>
          <CartButton />
          {BranchMap && hasBranches && (
            <IconButton
              icon="map-outline"
              label={t('shops.map.title')}
              variant="onHeader"
              onPress={() => navigation.navigate('BranchMap')}
            />
          )}
        </>
      }
      style={styles.header}
    >
      {children}
    </GradientHeader>
  );
}

function TownButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const townName = useTownName();
  return (
    <Touchable
      aria-label={townName && t('shops.changeTown', { town: townName })}
      onPress={() => navigation.navigate('TownPicker')}
      style={styles.townButton}
    >
      <Text variant="captionStrong" color="textInverse">
        {t('shops.pickUpIn')}
      </Text>
      <Row gap="xs">
        <Text
          variant="title"
          color="textInverse"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.townName}
        >
          {townName ?? t('shops.chooseTown')}
        </Text>
        <Icon name="chevron-down" color="textInverse" />
      </Row>
    </Touchable>
  );
}

function CartButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useAppSelector(selectCartUnitCount);
  if (count === 0) {
    return null;
  }
  return (
    <View>
      <IconButton
        icon="bag-handle-outline"
        label={t('menu.cartBar.open', { count })}
        variant="onHeader"
        onPress={() => navigation.navigate('Cart')}
      />
      <CountBadge
        count={count}
        variant="light"
        style={countBadgeStyles.corner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list scrolls under the rounded corners.
  header: { zIndex: 1 },
  townButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: minTouchSize,
  },
  townName: { flexShrink: 1 },
});
