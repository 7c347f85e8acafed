const plain = text =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll('/', ' ');

/**
 * A select's options that have every searched word, whatever the accents. Those
 * that begin as the search does come first.
 */
export const filterOptions = ({ options, search, limit }) => {
  const wanted = plain(search);
  const begins = ({ label }) => plain(label).startsWith(wanted);
  return options
    .filter(({ label }) =>
      wanted.split(' ').every(word => plain(label).includes(word)),
    )
    .sort((a, b) => begins(b) - begins(a))
    .slice(0, limit);
};
