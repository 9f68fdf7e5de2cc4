import { createFakeServer, UNHANDLED_ROUTE_STATUS } from './createFakeServer';

const API_URL = 'http://localhost';

test('records the path parameters, query and body of a request', async () => {
  const server = createFakeServer();
  server.setResponse('POST /items/{id}', {});

  await server.fetch(`${API_URL}/items/7?limit=2`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"name":"Milk"}',
  });

  expect(server.getRequests('POST /items/{id}')).toMatchObject([
    { params: { id: '7' }, query: { limit: '2' }, body: { name: 'Milk' } },
  ]);
});

test('prefers a literal path to a path with a parameter', async () => {
  const server = createFakeServer();
  server.setResponse('GET /items/{id}', 'one');
  server.setResponse('GET /items/next', 'next');

  const response = await server.fetch(`${API_URL}/items/next`);

  expect(await response.json()).toBe('next');
});

test('rejects a hung request when it is aborted', async () => {
  const server = createFakeServer();
  const controller = new AbortController();
  server.hangRoute('GET /items');

  const response = server.fetch(`${API_URL}/items`, { signal: controller.signal });
  controller.abort();

  await expect(response).rejects.toThrow('aborted');
});

test('reports a route that has no handler', async () => {
  const response = await createFakeServer().fetch(`${API_URL}/items`);

  expect(response.status).toBe(UNHANDLED_ROUTE_STATUS);
});
