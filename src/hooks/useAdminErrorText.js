import { useTranslation } from 'react-i18next';

/** Turns a problem code into `{ title, help }`: what went wrong and what to do. */
export const useAdminErrorText = () => {
  const { t } = useTranslation('setup');
  return problem => {
    const code = problem === 'foreign_answer' ? 'unreachable' : problem;
    const part = name => t([`error.${code}.${name}`, `error.other.${name}`]);
    return { title: part('title'), help: part('help') };
  };
};
