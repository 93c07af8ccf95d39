import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import { waitUntilReady } from '../../scripts/development/waitUntilReady';
import { BUILD_DIRECTORY, SERVER_DIRECTORY } from './paths';

const EXECUTABLE_PATH = path.join(BUILD_DIRECTORY, 'test-server');
const LOG_PATH = path.join(BUILD_DIRECTORY, 'test-server.log');

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the server's development entry point on a free port and a throwaway database. */
export async function startServer() {
  execFileSync('go', ['build', '-o', EXECUTABLE_PATH, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });

  const address = `127.0.0.1:${await findFreePort()}`;
  const server = spawn(EXECUTABLE_PATH, ['-temporary'], {
    cwd: SERVER_DIRECTORY,
    // No other variable is inherited, since one could replace a stand-in with a real service.
    env: { HTTP_ADDRESS: address, DATABASE_URL: process.env.DATABASE_URL },
    stdio: ['ignore', 'ignore', openSync(LOG_PATH, 'w')],
  });
  const abortController = new AbortController();
  const exit = once(server, 'exit').then(() =>
    abortController.abort(new Error(`the server exited:\n${readFileSync(LOG_PATH, 'utf8')}`)),
  );

  const url = `http://${address}`;
  await waitUntilReady(`${url}/readyz`, abortController.signal);
  return {
    url,
    stop: async () => {
      server.kill();
      await exit;
    },
  };
}
