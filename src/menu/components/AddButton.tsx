import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import type { Item } from '../../api';
import { Icon } from '../../components/Icon';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { colors, durationsMs, minTouchSize, radii } from '../../theme';
import { removeItemUnit, selectItemQuantity } from '../itemQuantity';

export const stepperWidth = 90;
const buttonWidth = 56;
const timing = { duration: durationsMs.medium };

interface AddButtonProps {
  item: Item;
  onAdd: () => void;
}

/** Widens into a stepper once the item is in the cart. No other part of a row reads the cart. */
export function AddButton({ item, onAdd }: AddButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const quantity = useAppSelector(state => selectItemQuantity(state, item.id));
  const isInCart = quantity > 0;
  const transitionStyle = useAnimatedStyle(() => ({
    width: withTiming(isInCart ? stepperWidth : buttonWidth, timing),
    opacity: withTiming(isInCart ? 0 : 1, timing),
  }));

  function changeQuantity(nextQuantity: number): void {
    if (nextQuantity > quantity) {
      onAdd();
    } else {
      dispatch(removeItemUnit(item.id));
    }
  }

  return (
    <View style={styles.container}>
      {isInCart && (
        <QuantityStepper
          name={item.name}
          value={quantity}
          onChange={changeQuantity}
          disabled={isOffline}
        />
      )}
      <Animated.View
        style={[
          styles.background,
          isOffline && styles.disabledBackground,
          transitionStyle,
        ]}
      />
      {!isInCart && (
        <Touchable
          aria-label={t('menu.addItem', { name: item.name })}
          disabled={isOffline}
          onPress={() => onAdd()}
          style={styles.button}
        >
          <Icon
            name="add"
            size={22}
            color={isOffline ? 'textSecondary' : 'textInverse'}
          />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', justifyContent: 'center' },
  background: {
    position: 'absolute',
    right: 0,
    height: 36,
    borderRadius: radii.round,
    backgroundColor: colors.primaryFill,
    pointerEvents: 'none',
  },
  disabledBackground: { backgroundColor: colors.surfaceMuted },
  button: {
    width: buttonWidth,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
