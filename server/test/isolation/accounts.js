/** Policies treat these two kinds of account differently, so both are tested. */
export const ACCOUNTS = [
  ['a superuser', { plainOwner: false }],
  ['a plain owner', { plainOwner: true }],
];
