import type { RealtimeClient, RealtimeUpdate } from '../services/RealtimeClient';
import type { ApiSchemas } from './types';

const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
/** A connection that ends sooner counts as a failure, as when a proxy accepts it and drops it. */
const MIN_STABLE_CONNECTION_MS = 30_000;
const MAX_WATCHED_SHIPMENT_COUNT = 50;

/** Doubles with each failure. The jitter spreads the clients of a restarted server over time. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

function closeSocket(socket: WebSocket): void {
  socket.onclose = null;
  // React Native on Android ignores close during the handshake, and then opens the socket.
  socket.onopen = () => socket.close();
  socket.close();
}

export function createRealtimeClient(createSocket: () => WebSocket): RealtimeClient {
  const listeners = new Set<(update: RealtimeUpdate) => void>();
  let socket: WebSocket | null = null;
  let subscription: ApiSchemas['RealtimeSubscription'] | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function sendSubscription(): void {
    if (subscription && socket?.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(subscription));
    }
  }

  function connect(): void {
    if (socket) return;
    clearTimeout(reconnectTimer);
    let openedAt: number | null = null;
    socket = createSocket();
    socket.onopen = () => {
      openedAt = Date.now();
      sendSubscription();
    };
    socket.onmessage = (event) => {
      const update = JSON.parse(String(event.data)) as RealtimeUpdate;
      listeners.forEach((listener) => listener(update));
    };
    socket.onclose = () => {
      socket = null;
      if (openedAt !== null && Date.now() - openedAt >= MIN_STABLE_CONNECTION_MS) failureCount = 0;
      reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  return {
    connect,
    disconnect() {
      clearTimeout(reconnectTimer);
      failureCount = 0;
      if (socket) closeSocket(socket);
      socket = null;
    },
    watchShipments(trackingNumbers, language) {
      subscription = {
        type: 'subscribe',
        trackingNumbers: trackingNumbers.slice(0, MAX_WATCHED_SHIPMENT_COUNT),
        language,
      };
      sendSubscription();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
