import { tidy } from './readTable.js';

export const OUTCOMES = ['create', 'update', 'unchanged', 'invalid'];

// Autocorrected punctuation does not make another name.
const nameKey = name =>
  tidy(name)
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/\p{Pd}/gu, '-');

const excerpt = (cell = '', length = 40) =>
  cell.length > length ? `${cell.slice(0, length).toWellFormed()}…` : cell;

const shown = value =>
  typeof value === 'boolean' ? (value ? 'yes' : 'no') : String(value ?? '');

const readCells = ({ cells, overflows }, columns) => {
  const values = {};
  const problems = overflows
    ? [
        'It has more cells than there are headings. Put quotation marks around text that holds a comma or semicolon.',
      ]
    : [];
  for (const { field, headings, required, read } of columns) {
    const cell = cells[field];
    const { value, expected } = cell ? read(cell) : {};
    if (expected) {
      problems.push(`${headings[0]} "${excerpt(cell)}" must be ${expected}.`);
    } else if (cell) {
      values[field] = value;
    } else if (required) {
      problems.push(`${headings[0]} is empty.`);
    }
  }
  return { values, problems };
};

const siteFinder = sites => {
  const byName = new Map(sites.map(site => [nameKey(site.name), site]));
  const only = sites.length === 1 ? sites[0] : undefined;
  return name => (name ? byName.get(nameKey(name)) : only);
};

const changesTo = (current, values, columns) =>
  columns
    .filter(({ field }) => field in values && values[field] !== current[field])
    .map(({ field, headings }) => ({
      column: headings[0],
      from: shown(current[field]),
      to: shown(values[field]),
    }));

/**
 * What importing `rows` would do. A row stands for the one of `existing` with
 * its name in its site, and an empty optional cell leaves that value alone.
 */
export const planImport = ({ rows, columns, sites, existing }) => {
  const findSite = siteFinder(sites);
  const keyOf = (siteId, name) => `${siteId} ${nameKey(name)}`;
  const known = new Map(
    existing.map(one => [keyOf(one.siteId, one.name), one]),
  );
  const exact = new Map(
    existing.map(one => [`${one.siteId} ${one.name.toLowerCase()}`, one]),
  );
  const firstRows = new Map();
  const unknownSites = new Map();

  const planRow = source => {
    const { row, cells } = source;
    const { values: read, problems } = readCells(source, columns);
    const { site: siteName, ...values } = read;
    const site = findSite(cells.site);
    const key = site && values.name && keyOf(site.id, values.name);

    if (!site) {
      problems.push(
        cells.site
          ? `There is no site named "${excerpt(cells.site)}".`
          : 'Name its site in a column headed "Site".',
      );
      if (siteName && !unknownSites.has(nameKey(siteName))) {
        unknownSites.set(nameKey(siteName), siteName);
      }
    } else if (firstRows.has(key)) {
      problems.push(`Row ${firstRows.get(key)} has the same name and site.`);
    } else if (key) {
      firstRows.set(key, row);
    }

    const about = {
      row,
      name: values.name ?? excerpt(cells.name),
      site: site?.name ?? null,
      problems,
    };
    if (problems.length > 0) {
      return { ...about, outcome: 'invalid', changes: [] };
    }
    const current =
      exact.get(`${site.id} ${values.name.toLowerCase()}`) ?? known.get(key);
    const changes = changesTo(
      current ?? { name: values.name },
      values,
      columns,
    );
    const ifKnown = changes.length > 0 ? 'update' : 'unchanged';
    return {
      ...about,
      outcome: current ? ifKnown : 'create',
      changes,
      current,
      values: { ...values, siteId: site.id },
    };
  };

  const planned = rows.map(planRow);
  const count = outcome =>
    planned.filter(one => one.outcome === outcome).length;
  return {
    rows: planned,
    unknownSites: [...unknownSites.values()],
    counts: Object.fromEntries(OUTCOMES.map(one => [one, count(one)])),
  };
};
