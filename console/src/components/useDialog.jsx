import { useState } from 'react';

/** A page's open dialog, to draw, and `open(Component, props)`. */
export const useDialog = () => {
  const [shown, setShown] = useState(null);
  return [
    shown && (
      <shown.Component {...shown.props} onClose={() => setShown(null)} />
    ),
    (Component, props) => setShown({ Component, props }),
  ];
};
