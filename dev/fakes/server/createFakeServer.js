import { defaultHandlers } from './handlers';

export const UNHANDLED_ROUTE_STATUS = 501;

/** An in-memory API that returns fixed shapes and holds no business rule. */
export function createFakeServer() {
  const handlers = { ...defaultHandlers };
  const recordedRequests = [];

  async function handleRequest(input, init) {
    const request = input instanceof Request ? input : new Request(input, init);
    const url = new URL(request.url);
    const target = `${request.method} ${url.pathname}`;
    const match = findRoute(Object.keys(handlers), target);
    if (!match) {
      const error = { code: 'unhandled_route', message: `No fake handler matches ${target}` };
      return createJsonResponse(error, UNHANDLED_ROUTE_STATUS);
    }

    const details = {
      params: match.params,
      query: Object.fromEntries(url.searchParams),
      headers: Object.fromEntries(request.headers),
      body: await readBody(request),
    };
    recordedRequests.push({ route: match.route, details });

    const result = await handlers[match.route](details, init?.signal ?? request.signal);
    if (result === undefined) {
      return new Response(null, { status: 204 });
    }
    return result instanceof Response ? result : createJsonResponse(result, 200);
  }

  function setResponse(route, bodyOrHandler) {
    handlers[route] = typeof bodyOrHandler === 'function' ? bodyOrHandler : () => bodyOrHandler;
  }

  function refuseRoute(route, { status = 409, ...error }) {
    setResponse(route, () => createJsonResponse(error, status));
  }

  return {
    fetch: handleRequest,
    setResponse,
    refuseRoute,
    failRoute: (route) =>
      refuseRoute(route, { status: 500, code: 'internal', message: 'Something went wrong on our end.' }),
    hangRoute: (route) => setResponse(route, (_details, signal) => rejectOnAbort(signal)),
    dropRoute: (route) => setResponse(route, () => Promise.reject(new TypeError('Network request failed'))),
    restoreRoute: (route) => setResponse(route, defaultHandlers[route]),
    getRequests: (route) =>
      recordedRequests.filter((request) => request.route === route).map(({ details }) => details),
  };
}

function findRoute(routes, target) {
  if (routes.includes(target)) {
    return { route: target, params: {} };
  }
  for (const route of routes) {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(target);
    if (match) {
      return { route, params: { ...match.groups } };
    }
  }
  return null;
}

async function readBody(request) {
  const contentType = request.headers.get('content-type') ?? '';
  if (contentType.startsWith('multipart/form-data')) {
    return request.formData();
  }
  const text = contentType.startsWith('application/json') ? await request.text() : '';
  return text === '' ? undefined : JSON.parse(text);
}

function createJsonResponse(body, status) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'content-type': 'application/json' },
  });
}

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    const rejectRequest = () => reject(new Error('The request was aborted'));
    if (signal.aborted) {
      rejectRequest();
    }
    signal.addEventListener('abort', rejectRequest);
  });
}
