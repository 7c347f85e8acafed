export const siteOptions = sites =>
  sites.map(({ id, name }) => ({ value: id, label: name }));
