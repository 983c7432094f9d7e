import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Address, OrderMode, Quote } from '../../api';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OptionTile } from '../../components/OptionTile';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { capitalizeFirstLetter, useFormatters } from '../../i18n/formatters';
import { AddressRow } from '../../profile/components/AddressRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  fulfillmentChanged,
  selectFulfillment,
} from '../../store/slices/cartSlice';
import { colors, spacing } from '../../theme';

interface FulfillmentCardProps {
  offersDelivery: boolean;
  address?: Address;
  quote?: Quote;
  onChooseTime: () => void;
  onChooseAddress: () => void;
}

export function FulfillmentCard(props: FulfillmentCardProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mode } = useAppSelector(selectFulfillment);
  // If the branch stops delivering, the customer still needs the control to switch to pickup.
  const hasModeControl = props.offersDelivery || mode === 'delivery';
  return (
    <Card gap="sm" padding="md">
      {hasModeControl && (
        <SegmentedControl<OrderMode>
          options={[
            {
              value: 'pickup',
              label: t('cart.mode.pickup'),
              icon: 'bag-handle-outline',
            },
            {
              value: 'delivery',
              label: t('cart.mode.delivery'),
              icon: 'bicycle-outline',
            },
          ]}
          value={mode}
          onChange={nextMode =>
            dispatch(fulfillmentChanged({ mode: nextMode }))
          }
        />
      )}
      {mode === 'pickup' ? (
        <PickupOptions {...props} />
      ) : (
        <DeliveryOptions {...props} />
      )}
      {props.quote && <NextFreeSlot quote={props.quote} />}
    </Card>
  );
}

function PickupOptions({
  quote,
  onChooseTime,
}: FulfillmentCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatDayAndTime } = useFormatters();
  const dispatch = useAppDispatch();
  const { dueAt } = useAppSelector(selectFulfillment);
  const isAsapUnavailable = quote !== undefined && quote.asapAt === undefined;
  const asapText = quote?.asapAt
    ? t('cart.time.asapAt', { time: formatTime(quote.asapAt) })
    : t('cart.time.asapUnavailable');

  function chooseAsap(): void {
    dispatch(fulfillmentChanged({ dueAt: undefined }));
  }

  return (
    <Row wrap role="radiogroup" gap="sm" align="stretch">
      <OptionTile
        isSelected={dueAt === undefined && !isAsapUnavailable}
        onPress={isAsapUnavailable ? onChooseTime : chooseAsap}
        style={[styles.tile, isAsapUnavailable && styles.unavailable]}
      >
        <Text
          variant="bodyStrong"
          color={isAsapUnavailable ? 'textSecondary' : 'text'}
        >
          {t('cart.time.asap')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {quote ? asapText : t('cart.time.asapUnknown')}
        </Text>
      </OptionTile>
      <OptionTile
        isSelected={dueAt !== undefined}
        onPress={onChooseTime}
        style={styles.tile}
      >
        <Text variant="bodyStrong">{t('cart.time.later')}</Text>
        <Text variant="caption" color="textSecondary">
          {dueAt ? formatDayAndTime(dueAt) : t('cart.time.choose')}
        </Text>
      </OptionTile>
    </Row>
  );
}

function DeliveryOptions({
  address,
  onChooseAddress,
  onChooseTime,
}: FulfillmentCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { dueAt } = useAppSelector(selectFulfillment);
  return (
    <View style={styles.rows}>
      {address ? (
        <AddressRow address={address} onPress={onChooseAddress} />
      ) : (
        <ListRow
          icon="home-outline"
          title={t('cart.address.choose')}
          onPress={onChooseAddress}
        />
      )}
      <Divider />
      <ListRow
        icon="time-outline"
        title={
          dueAt
            ? capitalizeFirstLetter(formatDayAndTime(dueAt))
            : t('cart.time.chooseDelivery')
        }
        subtitle={t(
          dueAt ? 'cart.time.deliveryTime' : 'cart.time.deliveryLeadTime',
        )}
        onPress={onChooseTime}
      />
    </View>
  );
}

function NextFreeSlot({ quote }: { quote: Quote }): ReactNode {
  const { nextFreeSlotAt, nextOpeningAt } = quote;
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const dispatch = useAppDispatch();
  if (!nextFreeSlotAt) {
    return null;
  }
  const slotTime = formatDayAndTime(nextFreeSlotAt);
  const openingTime = nextOpeningAt && formatDayAndTime(nextOpeningAt);
  const sentences = [
    openingTime && t('cart.time.nextOpening', { time: openingTime }),
    openingTime !== slotTime && t('cart.time.nextFreeSlot', { time: slotTime }),
  ].filter(Boolean);
  return (
    <Notice
      tone="warning"
      icon="time"
      message={sentences.join(' ')}
      action={{
        label: t('cart.time.takeSlot'),
        onPress: () => dispatch(fulfillmentChanged({ dueAt: nextFreeSlotAt })),
      }}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '45%' },
  unavailable: { backgroundColor: colors.surfaceMuted },
  rows: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
});
