import { AxiosError } from 'axios';

const NOT_FOUND = { status: 404, data: { code: 'not_found', message: 'No such fake route' } };

/** Makes a fake route answer with an error status. */
export const createErrorResponse = (status, code, message) => ({
  errorResponse: { status, data: { code, message } },
});

/**
 * Returns `{adapter, requests, isOffline}`: an axios adapter over `routes`, which maps
 * 'GET /home' to a response body or to a function of the request body.
 */
export function createFakeRoutes(routes) {
  const fake = { requests: [], isOffline: false, adapter };

  async function adapter(config) {
    if (fake.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    fake.requests.push({ route, body });

    const data = typeof routes[route] === 'function' ? await routes[route](body) : routes[route];
    const errorResponse = data ? data.errorResponse : NOT_FOUND;
    if (errorResponse)
      throw new AxiosError('Request failed', undefined, config, null, errorResponse);
    return { status: 200, data, config };
  }

  return fake;
}
