import { createRealtimeClient } from './createRealtimeClient';

class FakeSocket {
  readyState = WebSocket.CONNECTING;
  sentMessages = [];

  open() {
    this.readyState = WebSocket.OPEN;
    this.onopen();
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.readyState = WebSocket.CLOSED;
    this.onclose?.();
  }
}

function connectClient() {
  const sockets = [];
  const client = createRealtimeClient(() => {
    sockets.push(new FakeSocket());
    return sockets.at(-1);
  });
  client.connect();
  return { client, sockets };
}

/** Closes the newest socket and returns the time until the next one is created. */
function measureReconnectSeconds(sockets) {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const closedAt = Date.now();
  sockets.at(-1).close();
  jest.runOnlyPendingTimers();
  return (Date.now() - closedAt) / 1000;
}

it('passes each message to the listeners', () => {
  const { client, sockets } = connectClient();
  const listener = jest.fn();
  client.subscribe(listener);

  sockets[0].onmessage({ data: '{"type":"rate","rate":{"sell":3.5}}' });

  expect(listener).toHaveBeenCalledWith({ type: 'rate', rate: { sell: 3.5 } });
});

it('sends the watched shipments again after reconnecting', () => {
  const { client, sockets } = connectClient();
  sockets[0].open();
  client.watchShipments(['1234567891'], 'es');

  sockets[0].close();
  jest.runOnlyPendingTimers();
  sockets[1].open();

  expect(sockets[1].sentMessages).toEqual([
    { type: 'subscribe', trackingNumbers: ['1234567891'], language: 'es' },
  ]);
});

it('doubles the reconnection delay up to a minute', () => {
  const { sockets } = connectClient();

  const delaysInSeconds = Array.from({ length: 8 }, () => measureReconnectSeconds(sockets));

  expect(delaysInSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

it.each([
  { durationMs: 1000, expectedSeconds: 2 },
  { durationMs: 30_000, expectedSeconds: 1 },
])(
  'waits $expectedSeconds s when a reconnection lasted $durationMs ms',
  ({ durationMs, expectedSeconds }) => {
    const { sockets } = connectClient();
    measureReconnectSeconds(sockets);
    sockets[1].open();
    jest.advanceTimersByTime(durationMs);

    expect(measureReconnectSeconds(sockets)).toBe(expectedSeconds);
  },
);

it('closes a socket that opens after disconnect', () => {
  const { client, sockets } = connectClient();
  client.disconnect();

  sockets[0].open();

  expect(sockets[0].readyState).toBe(WebSocket.CLOSED);
});

it('does not reconnect after disconnect', () => {
  const { client, sockets } = connectClient();
  sockets[0].close();

  client.disconnect();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
