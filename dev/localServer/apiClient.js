/**
 * A REST client for seeds, tests and benchmarks. `get`, `post` and the like return the body and
 * throw on an error status; `request` returns `{status, body, headers}` and never throws on one.
 */
export function createApiClient(baseUrl, token) {
  async function request(method, path, body, headers = {}) {
    const isJsonBody = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJsonBody && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJsonBody ? JSON.stringify(body) : body,
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  const createMethod = (method) => async (path, body, headers) => {
    const response = await request(method, path, body, headers);
    if (response.status < 400) return response.body;
    const { code, message, fields, details } = response.body;
    const cause = `${method} ${path} returned status ${response.status}`;
    const error = new Error(message, { cause });
    throw Object.assign(error, { status: response.status, code, fields, details });
  };

  const post = createMethod('POST');

  function uploadFile({ name, content, mime = 'text/plain', path = '/files' }) {
    const form = new FormData();
    form.append('file', new Blob([content], { type: mime }), name);
    return post(path, form);
  }

  return {
    token,
    request,
    get: (path, headers) => createMethod('GET')(path, undefined, headers),
    post,
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
    uploadFile,
  };
}

async function readBody(response) {
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  if (isJson && !response.headers.has('content-disposition')) return response.json();
  return Buffer.from(await response.arrayBuffer());
}
