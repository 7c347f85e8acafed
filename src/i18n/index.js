import 'intl-pluralrules';
import { createInstance } from 'i18next';
import de from './locales/de';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';

export const resources = { en, de, fr, es };

/** Each language's own name for itself, and the locale of its dates and its voice. */
export const languages = {
  en: { name: 'English', locale: 'en-GB' },
  de: { name: 'Deutsch', locale: 'de-DE' },
  fr: { name: 'Français', locale: 'fr-FR' },
  es: { name: 'Español', locale: 'es-ES' },
};

/** Speaks the first of `preferred` that the kiosk knows, and falls back along the rest to English. */
export const createI18n = (...preferred) => {
  const known = [...preferred, 'en'].filter(code => code in languages);
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: known[0],
    fallbackLng: known,
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React never reads text as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
};
