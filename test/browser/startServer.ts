import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { BUILD_DIRECTORY, SERVER_DIRECTORY } from './paths';

const EXECUTABLE_PATH = path.join(BUILD_DIRECTORY, 'test-server');
const LOG_PATH = path.join(BUILD_DIRECTORY, 'test-server.log');

/** Starts the server's development entry point on a free port and a throwaway database. */
export async function startServer(databaseUrl = process.env.DATABASE_URL) {
  // `go run` would not forward the signal on which the server drops its database.
  // CI sets -race in GOFLAGS for the Go tests. It would slow each photo upload here.
  execFileSync('go', ['build', '-race=false', '-buildvcs=false', '-o', EXECUTABLE_PATH, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  const server = spawn(EXECUTABLE_PATH, ['-temporary'], {
    // No other variable is inherited, since one could replace a stand-in with a real service.
    env: { HTTP_ADDRESS: '127.0.0.1:0', DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', openSync(LOG_PATH, 'w')],
  });
  const exit = once(server, 'exit');

  async function stop() {
    server.kill();
    await exit;
  }

  for await (const line of createInterface(server.stdout)) {
    const url = /^Server: (.+)/.exec(line)?.[1];
    if (url) return { url, stop };
  }
  throw new Error(`the server exited:\n${readFileSync(LOG_PATH, 'utf8')}`);
}
