import type { PushMessage, PushService } from './types';

const unauthorizedCloseCode = 4401;
const minReconnectDelayMs = 500;
const maxReconnectDelayMs = 10_000;
/** The server sends a heartbeat every 25 s. */
const idleTimeoutMs = 35_000;

type MessageHandler = Parameters<PushService['onMessage']>[0];

export function createWebSocketPushService(apiUrl: string): PushService {
  const eventsUrl = `${apiUrl.replace(/^http/, 'ws')}/events`;
  const handlers = new Set<MessageHandler>();
  let isEnabled = true;
  let retryCount = 0;
  let socket: WebSocket | undefined;
  /** The idle timeout while a socket exists, and the reconnect delay otherwise. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function emitMessage(message: PushMessage): void {
    handlers.forEach(handler => handler(message, isEnabled));
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  function scheduleReconnect(token: string): void {
    closeSocket();
    const delayMs = Math.min(
      minReconnectDelayMs * 2 ** retryCount,
      maxReconnectDelayMs,
    );
    retryCount += 1;
    timer = setTimeout(() => openSocket(token), delayMs);
    emitMessage({ kind: 'disconnected' });
  }

  function restartIdleTimeout(token: string): void {
    clearTimeout(timer);
    timer = setTimeout(() => scheduleReconnect(token), idleTimeoutMs);
  }

  function openSocket(token: string): void {
    socket = new WebSocket(eventsUrl);
    restartIdleTimeout(token);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      restartIdleTimeout(token);
      const payload = JSON.parse(data as string) as { type: string };
      if (payload.type === 'ready') {
        retryCount = 0;
        emitMessage({ kind: 'connected' });
      } else if (payload.type !== 'heartbeat') {
        emitMessage({ kind: 'event', payload });
      }
    };
    socket.onclose = ({ code }) => {
      if (code === unauthorizedCloseCode) {
        closeSocket();
        emitMessage({ kind: 'unauthorized' });
      } else {
        scheduleReconnect(token);
      }
    };
  }

  return {
    register(token) {
      closeSocket();
      retryCount = 0;
      if (token) {
        openSocket(token);
      }
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    setEnabled(value) {
      isEnabled = value;
    },
  };
}
