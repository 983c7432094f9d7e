import { useEffect } from 'react';
import { useStackNavigation } from '../components/useStackNavigation';
import { useServices } from '../services/ServicesContext';

/** Opens the order of a pressed notification, including the one that launched the app. */
export function useOrderNotificationPress(): void {
  const { notifications } = useServices();
  const navigation = useStackNavigation();
  useEffect(
    () =>
      notifications.onPress(({ channel, orderId }) => {
        if (channel === 'order_status' && orderId) {
          // The launching press arrives during this effect, before the navigator has finished mounting.
          void Promise.resolve().then(() =>
            navigation.navigate('OrderDetail', { orderId }),
          );
        }
      }),
    [notifications, navigation],
  );
}
