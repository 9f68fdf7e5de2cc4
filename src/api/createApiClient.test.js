import { onlineManager } from '@tanstack/react-query';

import { createFakeServer } from '../../dev/fakes/server/createFakeServer';
import { createApiClient } from './createApiClient';

function createTestClient() {
  const server = createFakeServer();
  const onUnauthorized = jest.fn();
  const api = createApiClient({
    apiUrl: 'https://api.billwren.test',
    fetch: server.fetch,
    token: 'token-1',
    businessId: 'business-1',
    onUnauthorized,
  });
  return { server, api, onUnauthorized };
}

afterEach(() => jest.useRealTimers());

test('sends the bearer token, the business and the idempotency key', async () => {
  const { server, api } = createTestClient();

  await api.POST('/topups', { body: { amountCents: 1000 }, idempotencyKey: 'key-1' });

  expect(server.getRequests('POST /topups')[0].headers).toMatchObject({
    authorization: 'Bearer token-1',
    'x-business-id': 'business-1',
    'idempotency-key': 'key-1',
  });
});

test("prefers a request's own business to the active one", async () => {
  const { server, api } = createTestClient();

  await api.GET('/wallet', { businessId: 'business-2' });

  expect(server.getRequests('GET /wallet')[0].headers['x-business-id']).toBe('business-2');
});

test("reports a 4xx as a refusal with the server's message and details", async () => {
  const { server, api } = createTestClient();
  const refusal = {
    code: 'insufficient_funds',
    message: 'No funds.',
    details: { shortfallCents: 5 },
  };
  server.refuseRoute('POST /topups', refusal);

  await expect(api.POST('/topups')).rejects.toMatchObject({
    ...refusal,
    kind: 'refused',
    isOutcomeUnknown: false,
  });
});

test.each([
  ['failRoute', 'server'],
  ['dropRoute', 'unreachable'],
])('leaves the outcome unknown after server.%s', async (fault, expectedKind) => {
  const { server, api } = createTestClient();
  server[fault]('POST /topups');

  await expect(api.POST('/topups')).rejects.toMatchObject({
    kind: expectedKind,
    isOutcomeUnknown: true,
  });
});

test("does not show a proxy's error page", async () => {
  const { server, api } = createTestClient();
  server.setResponse('GET /wallet', () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(api.GET('/wallet')).rejects.toThrow('Something went wrong on our side');
});

test('sends nothing while offline', async () => {
  const { server, api } = createTestClient();
  onlineManager.setOnline(false);

  await expect(api.POST('/topups')).rejects.toMatchObject({
    kind: 'offline',
    isOutcomeUnknown: false,
  });
  expect(server.getRequests('POST /topups')).toEqual([]);
});

test('times out after 15 seconds, and not before', async () => {
  jest.useFakeTimers();
  const { server, api } = createTestClient();
  const onError = jest.fn();
  server.hangRoute('GET /wallet');
  api.GET('/wallet').catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls[0][0]).toMatchObject({ kind: 'timeout', isOutcomeUnknown: true });
});

test("does not report the caller's cancellation as a timeout", async () => {
  const { server, api } = createTestClient();
  const controller = new AbortController();
  server.hangRoute('GET /wallet');

  const request = api.GET('/wallet', { signal: controller.signal });
  controller.abort();

  await expect(request).rejects.not.toHaveProperty('kind');
});

test('calls onUnauthorized for a 401', async () => {
  const { server, api, onUnauthorized } = createTestClient();
  server.refuseRoute('GET /wallet', { status: 401, code: 'unauthenticated', message: 'Sign in.' });

  await expect(api.GET('/wallet')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});
