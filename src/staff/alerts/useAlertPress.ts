import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Calls `onPress` when a new-order notification is pressed. */
export function useAlertPress(onPress: () => void): void {
  const { notifications } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () =>
      notifications.onPress(({ channel }) => {
        if (channel === 'new_order') {
          handlePress();
        }
      }),
    [notifications],
  );
}
