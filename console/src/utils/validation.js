import { MAX_LENGTH, WEB_LINK } from '@sidelight/rules';
import i18next from 'i18next';

// Validators for Mantine's `useForm`. Their limits come from @sidelight/rules.

export const optionalText = max => value =>
  [...value.trim()].length > max ? i18next.t('field.tooLong', { max }) : null;

export const requiredText = max => value =>
  value.trim() ? optionalText(max)(value) : i18next.t('field.required');

export const requiredLink = value =>
  requiredText(MAX_LENGTH.url)(value) ??
  (WEB_LINK.test(value.trim()) ? null : i18next.t('field.link'));

export const requiredChoice = value =>
  value ? null : i18next.t('field.choose');

export const wholeNumber = range => value => {
  const number = value === '' ? NaN : Number(value);
  return Number.isInteger(number) &&
    number >= range.minimum &&
    number <= range.maximum
    ? null
    : i18next.t('field.wholeNumber', range);
};

/** The second argument of `form.onSubmit`. */
export const focusFirstError = form => errors =>
  form.getInputNode(Object.keys(errors)[0])?.focus();
