const encode = ({ body, form, csv, audio, raw }) => {
  if (raw) {
    return raw;
  }
  if (audio !== undefined) {
    return [
      'multipart/form-data; boundary=cut',
      `--cut\r\nContent-Disposition: form-data; name="audio"; filename="a"\r\n\r\n${audio}\r\n--cut--\r\n`,
    ];
  }
  if (form) {
    return [
      'application/x-www-form-urlencoded',
      `${new URLSearchParams(form)}`,
    ];
  }
  if (csv !== undefined) {
    return ['text/csv', csv];
  }
  return body === undefined ? [] : ['application/json', JSON.stringify(body)];
};

// Sessions that live in a browser are sent as our own pages send them.
const credentialHeaders = (server, { cookie, token }) =>
  cookie
    ? {
        cookie: `${cookie}=${token}`,
        origin: server.url,
        'x-sidelight-request': '1',
      }
    : token && { authorization: `Bearer ${token}` };

/** Calls `route`, such as 'GET /rooms/:id', at a tenant's address. */
export const send = async (server, { slug }, route, request) => {
  const [method, pattern] = route.split(' ');
  const id = encodeURIComponent(String(request.id).toWellFormed());
  const query = new URLSearchParams(request.query);
  const [type, payload] = encode(request);
  const { statusCode, body, headers } = await server.app.inject({
    method,
    url: `/t/${slug}${pattern.replace(':id', id)}?${query}`,
    payload,
    headers: {
      ...credentialHeaders(server, request),
      ...(type && { 'content-type': type }),
      ...request.headers,
    },
  });
  const isProblem = /^application\/problem\+json/.test(headers['content-type']);
  return {
    status: statusCode,
    text: (headers.location ?? '') + body,
    problem: isProblem ? JSON.parse(body) : undefined,
  };
};
