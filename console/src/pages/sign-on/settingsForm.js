import { MAX_LENGTH } from '@sidelight/rules';
import { requiredText } from '../../utils/validation.js';

const required = requiredText(MAX_LENGTH.url);

export const toValues = settings => ({
  protocol: settings?.protocol ?? 'oidc',
  issuer: settings?.protocol === 'oidc' ? settings.issuer : '',
  clientId: settings?.clientId ?? '',
  clientSecret: '',
  metadataSource:
    settings?.protocol === 'saml' && !settings.metadataUrl
      ? 'metadataXml'
      : 'metadataUrl',
  metadataUrl: settings?.metadataUrl ?? '',
  metadataXml: settings?.metadataXml ?? '',
  adminClaim: settings?.adminClaim ?? '',
  adminValues: settings?.adminValues ?? [],
  adminEmails: settings?.adminEmails ?? [],
  phoneOnly: settings?.phoneOnly ?? false,
});

const providerFields = values =>
  values.protocol === 'oidc'
    ? ['issuer', 'clientId', 'clientSecret']
    : [values.metadataSource];

export const toBody = values => ({
  protocol: values.protocol,
  adminValues: values.adminValues,
  adminEmails: values.adminEmails,
  phoneOnly: values.phoneOnly,
  ...Object.fromEntries(
    [...providerFields(values), 'adminClaim'].map(name => [
      name,
      values[name].trim() || undefined,
    ]),
  ),
});

/** The server reuses a secret only for the issuer and client it was entered for. */
export const hasStoredSecret = ({ live, test }, values) =>
  [live, test?.settings].some(
    stored =>
      stored?.issuer === values.issuer.trim() &&
      stored.clientId === values.clientId.trim(),
  );

const whenShown = (value, values, name) =>
  providerFields(values).includes(name) ? required(value) : null;

export const validators = (signOn, t) => ({
  issuer: whenShown,
  clientId: whenShown,
  clientSecret: (value, values, name) =>
    hasStoredSecret(signOn, values) ? null : whenShown(value, values, name),
  metadataUrl: whenShown,
  metadataXml: (value, values, name) =>
    value.trim() ? null : whenShown(value, values, name),
  adminClaim: (value, { adminValues }) =>
    adminValues.length > 0 ? required(value) : null,
  adminValues: (value, { adminClaim }) =>
    adminClaim.trim() && value.length === 0 ? t('admins.valueNeeded') : null,
});
