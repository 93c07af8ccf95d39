const LOOPBACK_HOST = '127.0.0.1';

export interface DevProcess {
  name: string;
  command: string;
  env: Record<string, string>;
  /** Responds with a 2xx status once the process serves requests. */
  readyUrl: string;
}

/** Returns the processes of `npm run dev`. Only DEV_LAN_HOST makes one listen beyond loopback. */
export function createDevPlan(environment: NodeJS.ProcessEnv) {
  const {
    DEV_LAN_HOST: lanHost,
    DEV_PREVIEW_PORT: previewPort = '5173',
    RCT_METRO_PORT: metroPort = '8081',
    HTTP_ADDRESS: httpAddress = ':8080',
    LOG_LEVEL = 'warn',
  } = environment;

  const serverPort = httpAddress.slice(httpAddress.lastIndexOf(':') + 1);
  const listenHost = lanHost ? '0.0.0.0' : LOOPBACK_HOST;
  const localServerUrl = `http://${LOOPBACK_HOST}:${serverPort}`;
  const phoneServerUrl = `http://${lanHost || 'localhost'}:${serverPort}`;

  return {
    server: {
      name: 'server',
      command: 'go -C server run ./dev',
      env: {
        HTTP_ADDRESS: `${listenHost}:${serverPort}`,
        PUBLIC_BASE_URL: environment.PUBLIC_BASE_URL ?? (lanHost ? phoneServerUrl : localServerUrl),
        LOG_LEVEL,
      },
      readyUrl: `${localServerUrl}/readyz`,
    },
    metro: {
      name: 'metro',
      command: `react-native start --no-interactive --host ${listenHost} --port ${metroPort}`,
      env: { API_BASE_URL: environment.API_BASE_URL ?? phoneServerUrl },
      readyUrl: `http://${LOOPBACK_HOST}:${metroPort}/status`,
    },
    preview: {
      name: 'preview',
      command: `vite dev/preview --logLevel warn --strictPort --port ${previewPort}`,
      env: { API_BASE_URL: localServerUrl },
      readyUrl: `http://${LOOPBACK_HOST}:${previewPort}`,
    },
  } satisfies Record<string, DevProcess>;
}
