import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApiClient, unwrap } from '@/app/services/api/client';

const server = http.createServer((request, response) => handleRequest(request, response));
let handleRequest: http.RequestListener;

function requestHealth(options: Partial<Parameters<typeof createApiClient>[0]> = {}) {
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return unwrap(createApiClient({ baseUrl, ...options }).GET('/health'));
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

it('times out on a server that never answers', async () => {
  handleRequest = () => undefined;

  await expect(requestHealth({ timeoutMs: 20 })).rejects.toMatchObject({ kind: 'timeout' });
});

it('treats the page of a captive portal as a missing connection', async () => {
  handleRequest = (_request, response) => response.end('<html>Accept the terms</html>');

  await expect(requestHealth()).rejects.toMatchObject({ kind: 'offline' });
});

it('reports the HTML error page of a proxy by its status', async () => {
  handleRequest = (_request, response) => response.writeHead(502).end('<html>Bad gateway</html>');

  await expect(requestHealth()).rejects.toMatchObject({ kind: 'server', status: 502, code: null });
});

it('renews the token only once for a request that keeps getting 401', async () => {
  const authorizations: unknown[] = [];
  handleRequest = (request, response) => {
    authorizations.push(request.headers.authorization);
    response.writeHead(401).end();
  };
  const tokens = { getAccessToken: async () => 'first', renewAccessToken: async () => 'second' };

  await expect(requestHealth({ tokens })).rejects.toMatchObject({ kind: 'unauthorized' });

  expect(authorizations).toEqual(['Bearer first', 'Bearer second']);
});
