export const text = {
  title: 'API keys',
  lead: 'A key lets another program read or change your rooms and bookings.',
  reference: 'API reference',
  add: 'Create key',
  name: 'Name',
  nameHint: 'Name it after the program that will use it.',
  access: 'Access',
  readOnly: 'Read only',
  full: 'Read and write',
  allowWrites: 'Allow changes',
  allowWritesHint:
    'The key can then book, cancel, and change or delete rooms and tablets.',
  created: 'Created',
  secret: {
    title: 'Key for {{name}}',
    label: 'API key',
    hint: 'Send it with each request, in the header “Authorization: Bearer”.',
  },
  empty: {
    title: 'No API keys yet',
    body: 'Create one for each program, so that you can revoke it alone. Tablets need none.',
  },
  revoke: {
    action: 'Revoke',
    title: 'Revoke {{name}}?',
    body: 'Whatever uses this key stops working at once. This cannot be undone.',
    done: '{{name}} is revoked.',
  },
};
