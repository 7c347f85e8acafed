/** Joins the facts that exist: "11:00 – 12:00 · Design team". */
export const dotted = (...facts) => facts.filter(Boolean).join(' · ');
