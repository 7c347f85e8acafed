const createSignal = () => {
  const listeners = new Set();
  return {
    emit: () => [...listeners].forEach(listener => listener()),
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};

/** Someone is using the kiosk. */
export const activity = createSignal();

/** The kiosk is resetting for the next person. */
export const returningHome = createSignal();
