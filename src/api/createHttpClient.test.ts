import { AxiosError } from 'axios';

import { createHttpClient } from './createHttpClient';

it.each([
  { name: 'a timeout', axiosCode: 'ETIMEDOUT', response: undefined, expectedCode: 'timeout' },
  {
    name: 'a lost connection',
    axiosCode: 'ERR_NETWORK',
    response: undefined,
    expectedCode: 'network',
  },
  {
    name: "a proxy's HTML page",
    axiosCode: 'ERR_BAD_RESPONSE',
    response: { status: 502, data: '<html>' },
    expectedCode: 'service_unavailable',
  },
  {
    name: "the server's error",
    axiosCode: 'ERR_BAD_REQUEST',
    response: { status: 409, data: { code: 'username_taken', message: 'taken' } },
    expectedCode: 'username_taken',
  },
])('rejects with $expectedCode for $name', async ({ axiosCode, response, expectedCode }) => {
  const adapter = (config) =>
    Promise.reject(new AxiosError('failed', axiosCode, config, null, response));

  const request = createHttpClient('http://localhost').get('/store', { adapter });

  await expect(request).rejects.toMatchObject({ body: { code: expectedCode } });
});
