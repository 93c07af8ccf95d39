import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { startServer } from '../startServer';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1/arribo?sslmode=disable';
const DEFAULT_PORT = 5432;

/** Runs action against a new server, whose proxy to PostgreSQL closes every connection. */
export async function runDuringDatabaseOutage(action: (serverUrl: string) => Promise<void>) {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  const { hostname, port } = databaseUrl;
  const clients: Socket[] = [];
  let isDown = false;
  const proxy = createServer((client) => {
    if (isDown) return client.destroy();
    clients.push(client);
    pipeline(client, connect(Number(port) || DEFAULT_PORT, hostname), client, () => {});
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  databaseUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const server = await startServer(databaseUrl.href);

  isDown = true;
  for (const client of clients) client.destroy();
  try {
    await action(server.url);
  } finally {
    // The server drops its database as it stops.
    isDown = false;
    await server.stop();
    proxy.close();
  }
}
