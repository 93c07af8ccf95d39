import { setTimeout } from 'node:timers/promises';

import concurrently from 'concurrently';

import { createDevPlan, type DevProcess } from './dev/createDevPlan';

const POLL_INTERVAL_MS = 250;

async function waitUntilReady({ readyUrl }: DevProcess): Promise<void> {
  while (!(await fetch(readyUrl).catch(() => null))?.ok) {
    // The timer does not keep this process alive after the others exit.
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

const plan = createDevPlan(process.env);
const processes = Object.values(plan);

concurrently(processes, {
  killOthersOn: ['failure', 'success'],
  prefixColors: ['auto'],
}).result.catch(() => {
  process.exitCode = 1;
});

// The server prints its own address, its mailbox and its stand-ins.
void Promise.all(processes.map(waitUntilReady)).then(() => {
  console.log(`
Arribo is running. Ctrl-C stops everything.
  Browser preview:     ${plan.preview.readyUrl}
  Metro:               ${new URL(plan.metro.readyUrl).origin}
  Server, for a phone: ${plan.metro.env.API_BASE_URL}
`);
});
