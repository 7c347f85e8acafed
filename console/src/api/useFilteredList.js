import { useLocation, useSearchParams } from 'react-router';
import { usePage } from './hooks.js';

/**
 * A `useList` with `filter` and `setFilter(changes)` for the parameters in
 * `names`. They and the page are kept in the history, so Back returns to them.
 */
export const useFilteredList = (path, names) => {
  const [address, setAddress] = useSearchParams();
  const { state } = useLocation();
  const pick = values =>
    Object.fromEntries(
      names.filter(name => values[name]).map(name => [name, values[name]]),
    );
  const filter = pick(Object.fromEntries(address));

  const show = (values, cursors) =>
    setAddress(pick(values), {
      state: { cursors },
      replace: true,
      preventScrollReset: true,
    });
  const list = usePage(path, filter, {
    cursors: state?.cursors ?? [],
    onTurn: cursors => show(filter, cursors),
  });

  return {
    ...list,
    filter,
    setFilter: changes => show({ ...filter, ...changes }),
  };
};
