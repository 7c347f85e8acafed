/**
 * Calls a tenant's routes over HTTP. Each method answers { status, body,
 * headers }; those under `.ok` answer the body, and throw on a refusal.
 */
export const apiClient = (baseUrl, token) => {
  const call = async (method, path, body, headers) => {
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = /json/.test(response.headers.get('content-type'));
    return {
      status: response.status,
      headers: response.headers,
      body: isJson && text ? JSON.parse(text) : text,
    };
  };

  const client = { baseUrl, token, call, ok: {} };
  for (const name of ['get', 'post', 'put', 'patch', 'delete']) {
    client[name] = (...args) => call(name.toUpperCase(), ...args);
    client.ok[name] = async (path, ...rest) => {
      const { status, body } = await client[name](path, ...rest);
      if (status >= 300) {
        throw new Error(`${name} ${path}: ${status} ${JSON.stringify(body)}`);
      }
      return body;
    };
  }
  return client;
};
