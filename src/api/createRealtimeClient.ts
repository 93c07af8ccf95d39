import type { RealtimeClient, RealtimeUpdate } from '../services/RealtimeClient';
import type { ApiSchemas } from './types';

const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const MAX_WATCHED_SHIPMENT_COUNT = 50;

/** Doubles with each failure. The jitter spreads the clients of a restarted server over time. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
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
    socket = createSocket();
    socket.onopen = () => {
      failureCount = 0;
      sendSubscription();
    };
    socket.onmessage = (event) => {
      const update = JSON.parse(String(event.data)) as RealtimeUpdate;
      listeners.forEach((listener) => listener(update));
    };
    socket.onclose = () => {
      socket = null;
      reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  return {
    connect,
    disconnect() {
      clearTimeout(reconnectTimer);
      failureCount = 0;
      if (!socket) return;
      socket.onclose = null;
      socket.close();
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
