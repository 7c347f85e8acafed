export const common = {
  product: 'Sidelight',
  actions: 'Actions',
  actionsFor: 'Actions for {{name}}',
  cancel: 'Cancel',
  close: 'Close',
  copied: 'Copied',
  copy: 'Copy',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  never: 'Never',
  justNow: 'Just now',
  retry: 'Try again',
  save: 'Save',
  discard: {
    question: 'Discard what you entered?',
    confirm: 'Discard',
    keep: 'Keep editing',
    unsaved: 'Your changes on this page are not saved.',
  },
  languages: { en: 'English', de: 'German', fr: 'French', es: 'Spanish' },
  live: {
    connecting: 'Connecting',
    live: 'Live',
    reconnecting: 'Reconnecting',
  },
  noMatch: {
    title: 'Nothing matches',
    body: 'Check the spelling, or search for less.',
  },
  paging: { previous: 'Previous', next: 'Next', page: 'Page {{page}}' },
  secretOnce: 'Copy it now and keep it safe. It is not shown again.',
  field: {
    required: 'Fill this in.',
    choose: 'Choose one from the list.',
    link: 'Enter a full address that starts with https://.',
    tooLong: 'Use {{max}} characters or fewer.',
    wholeNumber:
      'Enter a whole number from {{minimum, number}} to {{maximum, number}}.',
  },
  failure: {
    load: 'This could not be loaded',
    stale: 'This may be out of date',
    action: 'That did not work',
    unreachable:
      'The server is not reachable. Check your connection and try again.',
    crashTitle: 'This page stopped working',
    crashBody: 'Nothing you saved is lost. Reload the page to carry on.',
    reload: 'Reload',
  },
  csv: {
    open: 'Import CSV',
    format:
      'Save your spreadsheet as CSV UTF-8, with headings like these. Only {{required, list}} are required.',
    example: 'Example file',
    matching:
      'A name that a site already has is updated, never added twice. You see a preview before anything changes.',
    choose: 'Choose file',
    chooseAgain: 'Choose another file',
    tooLarge:
      'The file is larger than {{mb}} MB. Split it and import each part.',
    unreadable: '{{file}} could not be read',
    preview: 'Preview',
    previewOf: 'This is a preview of {{file}}. Nothing has changed yet.',
    nothingIn: 'Everything in {{file}} is already here.',
    unknownSites_one:
      'The file names a site that you do not have. Add it, or correct the file.',
    unknownSites_other:
      'The file names {{count, number}} sites that you do not have. Add them, or correct the file.',
    addSite: 'Add {{name}}',
    ignored_one: 'The column {{columns, list}} is not imported.',
    ignored_other: 'The columns {{columns, list}} are not imported.',
    name: 'Name',
    unnamed: 'No name',
    row: 'Row {{row}}',
    outcome: 'Outcome',
    details: 'Details',
    set: '{{column}} {{to}}',
    changed: '{{column}} {{from}} → {{to}}',
    outcomes: {
      invalid: 'Problem',
      update: 'Changed',
      create: 'New',
      unchanged: 'Unchanged',
    },
    counts: {
      invalid_one: '{{count}} with a problem',
      invalid_other: '{{count, number}} with problems',
      update: '{{count, number}} changed',
      create: '{{count, number}} new',
      unchanged: '{{count, number}} unchanged',
    },
    confirm_one: 'Import {{count}} row',
    confirm_other: 'Import {{count, number}} rows',
    confirmSome: 'Import {{count, number}}, skip {{skipped, number}}',
    done: 'Imported: {{create, number}} new, {{update, number}} changed.',
  },
  shell: {
    navigation: 'Main',
    menu: 'Menu',
    signOut: 'Sign out',
    groups: { workplace: 'Workplace', organisation: 'Organisation' },
    noTenantTitle: 'No organisation has this address',
    noTenantBody: 'Check its spelling, or ask whoever runs this server.',
    notFoundTitle: 'Page not found',
    notFoundBody: 'Check the address, or choose a page from the menu.',
  },
  signIn: {
    title: 'Sign in',
    heading: 'Sign in to {{tenant}}',
    lead: 'Manage rooms, calendars and the tablets by their doors.',
    button: 'Sign in with single sign-on',
    ended: 'Your session has ended. Sign in again to carry on.',
    errors: {
      admin_required:
        'Admin role required. Your account is not an admin here: ask one to add you, or use another account.',
      group_overage:
        'Your account is in too many groups for the identity provider to list them. Ask your IT team to send an app role, or only the groups assigned to Sidelight.',
      provider_unavailable:
        'Your identity provider is not answering. Paired tablets carry on working. Try again in a few minutes.',
      sign_in_not_configured:
        'Single sign-on is not set up yet. Ask whoever runs this server for a set-up link.',
      sign_in_stale:
        'Your identity provider did not ask you to sign in again. Sign out there, then try once more.',
      sign_in_expired:
        'That sign-in took too long or was already used. Try again.',
      sign_in_failed:
        'The sign-in could not be verified. Try again. If it keeps failing, the audit log names the cause.',
      rate_limited: 'Too many sign-in attempts. Wait a minute and try again.',
      tenant_suspended:
        'This organisation is suspended. Ask whoever runs this server.',
    },
  },
};
