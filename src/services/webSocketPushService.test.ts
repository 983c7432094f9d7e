import { createWebSocketPushService } from './webSocketPushService';

let sockets;
let push;
let handler;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  receiveEvent(event) {
    this.onmessage({ data: JSON.stringify(event) });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = FakeWebSocket;
  sockets = [];
  handler = jest.fn();
  push = createWebSocketPushService('https://api.example.test');
  push.onMessage(handler);
  push.register('token');
});

afterEach(() => jest.useRealTimers());

it('sends the token in the first message, not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example.test/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"token"}');
});

it('delivers events while notifications are disabled', () => {
  push.setEnabled(false);

  sockets[0].receiveEvent({ type: 'order_changed' });

  expect(handler).toHaveBeenCalledWith(
    { kind: 'event', payload: { type: 'order_changed' } },
    false,
  );
});

it('reconnects after the connection drops', () => {
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(500);
  sockets[1].receiveEvent({ type: 'ready' });

  expect(handler.mock.calls.map(([message]) => message.kind)).toEqual([
    'disconnected',
    'connected',
  ]);
});

it('reports a connection without heartbeats as lost', () => {
  jest.advanceTimersByTime(35_000);

  expect(handler).toHaveBeenCalledWith({ kind: 'disconnected' }, true);
});

it('stays connected while heartbeats arrive', () => {
  jest.advanceTimersByTime(25_000);
  sockets[0].receiveEvent({ type: 'heartbeat' });
  jest.advanceTimersByTime(25_000);

  expect(handler).not.toHaveBeenCalled();
});

it('does not reconnect an ended session', () => {
  sockets[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});

it('closes the socket when the token is removed', () => {
  push.register(null);

  expect(sockets[0].close).toHaveBeenCalled();
});
