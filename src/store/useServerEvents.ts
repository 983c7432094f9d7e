import { useEffect, useEffectEvent } from 'react';
import type { ServerEvent } from '../api';
import { useServices } from '../services/ServicesContext';

/** `shouldNotify` is the person's notifications setting. */
export function useServerEvents(
  onEvent: (event: ServerEvent, shouldNotify: boolean) => void,
): void {
  const { push } = useServices();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(
    () =>
      push.onMessage((message, shouldNotify) => {
        if (message.kind === 'event') {
          handleEvent(message.payload as ServerEvent, shouldNotify);
        }
      }),
    [push],
  );
}
