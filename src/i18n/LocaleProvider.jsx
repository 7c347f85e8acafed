import { createContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createFormat } from './format';
import { createI18n } from './index';

export const FormatContext = createContext(null);

const LocaleProvider = ({ language, fallbackLanguage, timezone, children }) => {
  const i18n = useMemo(
    () => createI18n(language, fallbackLanguage),
    [language, fallbackLanguage],
  );
  const format = useMemo(() => createFormat(i18n, timezone), [i18n, timezone]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
};

export default LocaleProvider;
