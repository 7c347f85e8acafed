/** Where processes tell each other of events. The migrations name it too. */
export const CHANNEL = 'sidelight';
