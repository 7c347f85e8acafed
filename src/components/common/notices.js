import { createSignal } from '../../utils/createSignal';

export const noticeRaised = createSignal();

/** The person has moved on from what the hint answered. */
export const hintOutdated = createSignal();

let count = 0;

const raise = notice => noticeRaised.emit({ ...notice, key: ++count });

/** Ten seconds each, one after another, so that none is lost. Tones: busy, soon, free. */
export const showNotice = (
  title,
  { description, tone = 'busy', onHidden } = {},
) => raise({ title, description, tone, onHidden, duration: 10_000 });

/** A brief answer to a tap. A notice that it interrupts is shown again afterwards. */
export const showHint = (title, { tone = 'soon' } = {}) =>
  raise({ title, tone, isHint: true, duration: 5_000 });
