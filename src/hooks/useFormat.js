import { useContext } from 'react';
import { FormatContext } from '../i18n/LocaleProvider';

export const useFormat = () => useContext(FormatContext);
