const plain = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A function that finds the items holding every typed word, whatever its case or accents. */
export const createSearch = (items, textOf) => {
  const texts = items.map(item => plain(textOf(item)));
  return typed => {
    const words = plain(typed).split(/\s+/);
    return items.filter((_, at) => words.every(w => texts[at].includes(w)));
  };
};
