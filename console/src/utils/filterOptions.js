const plain = text =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** A select's options that have every searched word, whatever the accents. */
export const filterOptions = ({ options, search, limit }) => {
  const words = plain(search).split(' ');
  return options
    .filter(({ label }) => words.every(word => plain(label).includes(word)))
    .slice(0, limit);
};
