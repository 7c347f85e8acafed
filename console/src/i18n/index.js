import { LANGUAGES } from '@sidelight/rules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { common } from './common.js';

export const startI18n = namespaces =>
  i18next.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    fallbackNS: 'common',
    resources: { en: { common, ...namespaces } },
    // React escapes what it draws.
    interpolation: { escapeValue: false },
  });

/** The tablets' languages, as the options of a select. */
export const languageOptions = () =>
  LANGUAGES.map(value => ({ value, label: i18next.t(`languages.${value}`) }));
