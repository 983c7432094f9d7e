import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Component } from '../../api';
import { Icon } from '../../components/Icon';
import { OptionTile } from '../../components/OptionTile';
import { Text } from '../../components/Text';
import { OwnerImage } from '../../components/Thumbnail';
import { useFormatters } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { colors, spacing, type ColorName } from '../../theme';
import {
  findFilteredAllergens,
  formatAllergens,
  matchesDiet,
} from '../foodInformation';

const imageHeightFraction = 0.42;
const maxImageHeight = 60;

interface ComponentTileProps {
  component: Component;
  width: number;
  isSelected: boolean;
  isSoldOut: boolean;
  onPress: () => void;
}

export function ComponentTile({
  component,
  width,
  isSelected,
  isSoldOut,
  onPress,
}: ComponentTileProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { available, name, priceCents } = component;
  const priceText =
    priceCents > 0
      ? `+\u00a0${formatPrice(priceCents)}`
      : t('configurator.included');
  return (
    <OptionTile
      role="checkbox"
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <OwnerImage
        owner={component}
        isDimmed={!available}
        style={[
          styles.image,
          { height: Math.min(width * imageHeightFraction, maxImageHeight) },
        ]}
      />
      <Text
        variant="bodyStrong"
        color={available ? 'text' : 'textSecondary'}
        align="center"
      >
        {name}
      </Text>
      <Caption
        color="textSecondary"
        text={available ? priceText : t('food.unavailable')}
      />
      {available && isSoldOut && (
        <Caption color="warning" text={t('food.soldOutToday')} />
      )}
      {available && <FilterWarning component={component} />}
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" size={22} color="primaryFill" />
        </View>
      )}
    </OptionTile>
  );
}

/** The filter marks components instead of hiding them, since a group's `minPick` still applies. */
function FilterWarning({ component }: { component: Component }): ReactNode {
  const { t } = useTranslation();
  const { dietFilter, allergenFilter } = useAppSelector(selectSettings);
  const allergens = findFilteredAllergens(component, allergenFilter);
  if (allergens.length > 0) {
    return (
      <Caption
        color="danger"
        text={t('menu.food.contains', {
          allergens: formatAllergens(allergens),
        })}
      />
    );
  }
  if (!matchesDiet(component.diet, dietFilter)) {
    return (
      <Caption
        color="danger"
        text={t('configurator.dietMismatch', {
          diet: t(`food.diet.${dietFilter}`),
        })}
      />
    );
  }
  return null;
}

function Caption({
  text,
  color,
}: {
  text: string;
  color: ColorName;
}): ReactNode {
  return (
    <Text variant="caption" color={color} align="center">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'flex-start', paddingHorizontal: 0 },
  image: {
    marginHorizontal: spacing.xs,
    backgroundColor: colors.transparent,
  },
  checkmark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
