import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Resolves once url responds with a 2xx status. Rejects with signal's reason when it aborts. */
export async function waitUntilReady(url: string, signal: AbortSignal): Promise<void> {
  for (;;) {
    const response = await fetch(url, { signal }).catch(() => null);
    signal.throwIfAborted();
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
}
