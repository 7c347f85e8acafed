/** The server's own table, by the names that CALLS uses. HEAD shares GET's handler. */
export const routesOf = ({ app }) =>
  Object.fromEntries(
    app.routeTable
      .filter(({ method }) => method !== 'HEAD')
      .map(route => [
        `${[route.method].flat().at(-1)} ${route.url.replace('/t/:slug', '')}`,
        route,
      ]),
  );

const walk = (schema = {}, path) => [
  { path, schema },
  ...Object.entries(schema.properties ?? {}).flatMap(([name, part]) =>
    walk(part, [...path, name]),
  ),
  ...(schema.items ? walk(schema.items, [...path, 0]) : []),
  ...(schema.oneOf ?? schema.anyOf ?? []).flatMap(part => walk(part, path)),
];

/** Every field that a route's schemas describe, with its path in a request. */
export const fieldsOf = ({ schema = {} }) => {
  const isForm = schema.consumes?.[0].includes('urlencoded');
  return [
    ...walk(schema.params, []).slice(1),
    ...walk(schema.querystring, ['query']).slice(1),
    ...walk(schema.body, [isForm ? 'form' : 'body']).slice(1),
  ];
};

export const valueAt = (request, path) =>
  path.reduce((value, key) => value?.[key], request);

export const withValueAt = (request, [key, ...rest], value) =>
  Object.assign(typeof key === 'number' ? [] : {}, request, {
    [key]: rest.length > 0 ? withValueAt(request?.[key], rest, value) : value,
  });
