export const auditText = {
  title: 'Audit log',
  lead: 'Sign-ins, refusals and every admin change. Entries cannot be edited or removed.',
  event: 'Event',
  who: 'Who',
  details: 'Details',
  when: 'When',
  yes: 'yes',
  no: 'no',
  unknown: 'Not identified',
  empty: 'Nothing has happened yet',
  via: {
    provider: 'Through the identity provider.',
    phone: 'Approved from a phone.',
    link: 'With a set-up link.',
  },
  actions: {
    signIn: { succeeded: 'Signed in', refused: 'Sign-in refused' },
    signOn: {
      tested: 'Sign-on settings tested',
      changed: 'Sign-on settings changed',
    },
    session: { ended: 'Signed out' },
    setupLink: { created: 'Set-up link created' },
    apiKey: { created: 'API key created', revoked: 'API key revoked' },
  },
};
