export const text = {
  title: 'Settings',
  lead: 'These apply to every site.',
  name: 'Organisation name',
  nameHint: 'Shown when people sign in.',
  language: 'Default language',
  languageHint: 'For every tablet that has no language of its own.',
  address: 'Server address for tablets',
  saved: 'Settings saved.',
};
