import { createDevPlan } from './createDevPlan';

describe('createDevPlan', () => {
  it('listens on loopback by default', () => {
    const { server, metro } = createDevPlan({});

    expect(server.env.HTTP_ADDRESS).toBe('127.0.0.1:8080');
    expect(metro.command).toContain('--host 127.0.0.1');
  });

  it('takes only the port from HTTP_ADDRESS', () => {
    const { server, preview } = createDevPlan({ HTTP_ADDRESS: '0.0.0.0:9000' });

    expect(server.env.HTTP_ADDRESS).toBe('127.0.0.1:9000');
    expect(preview.env.API_BASE_URL).toBe('http://127.0.0.1:9000');
  });

  it('listens on every interface when DEV_LAN_HOST is set', () => {
    const { server, metro } = createDevPlan({ DEV_LAN_HOST: '192.0.2.20' });

    expect(server.env.HTTP_ADDRESS).toBe('0.0.0.0:8080');
    expect(metro.command).toContain('--host 0.0.0.0');
  });

  it('puts DEV_LAN_HOST in the addresses that a phone opens', () => {
    const { server, metro } = createDevPlan({ DEV_LAN_HOST: '192.0.2.20' });

    expect(metro.env.API_BASE_URL).toBe('http://192.0.2.20:8080');
    expect(server.env.PUBLIC_BASE_URL).toBe('http://192.0.2.20:8080');
  });
});
