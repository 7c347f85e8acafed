/** An action that prints its result: as JSON, or through `show` for people. */
export const printing =
  (action, show) =>
  async (...args) => {
    const result = await action(...args);
    if (args.at(-1).optsWithGlobals().json) {
      console.log(JSON.stringify(result));
    } else {
      show(result);
    }
  };

export const showTable = (rows, ifEmpty, columns) =>
  rows.length > 0 ? console.table(rows, columns) : console.log(ifEmpty);
