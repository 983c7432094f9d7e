import type { ServerEvent } from '../../src/api';
import type { PushMessage, PushService } from '../../src/services/types';

/** Emits the messages that a test scripts, while a token is registered. */
export interface FakePushService extends PushService {
  emitMessage: (message: PushMessage) => void;
  emitEvent: (event: ServerEvent) => void;
  getToken: () => string | null;
}

export function createFakePushService(): FakePushService {
  const handlers = new Set<Parameters<PushService['onMessage']>[0]>();
  let registeredToken: string | null = null;
  let isEnabled = true;

  function emitMessage(message: PushMessage): void {
    if (registeredToken) {
      handlers.forEach(handler => handler(message, isEnabled));
    }
  }

  return {
    register(token) {
      registeredToken = token;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    setEnabled(value) {
      isEnabled = value;
    },
    emitMessage,
    emitEvent: payload => emitMessage({ kind: 'event', payload }),
    getToken: () => registeredToken,
  };
}
