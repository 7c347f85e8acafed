import { invalid } from './problems.js';

/** Refuses to store an address that `outbound` is known not to call. */
export const requireUsableUrl = (outbound, url) => {
  try {
    outbound.checkUrl(url);
  } catch (error) {
    throw invalid(error.message);
  }
};
