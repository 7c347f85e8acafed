import { showNotice } from '../components/common';
import { returnHome } from '../navigation/navigationRef';
import { useAdminErrorText } from './useAdminErrorText';
import { useSessionEnd } from './useAdminSession';

/** Closes the Admin Panel, saying why, when one of `errors` shows that its session is over. */
export const useHomeOnSessionEnd = (...errors) => {
  const errorText = useAdminErrorText();
  useSessionEnd(errors, () => {
    const { title, help } = errorText('unauthorized');
    returnHome();
    showNotice(title, { description: help });
  });
};
