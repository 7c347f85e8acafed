import {
  Checkbox,
  Group,
  PasswordInput,
  Radio,
  Text,
  Textarea,
  TextInput,
} from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/time.js';

const FINGERPRINT_SHOWN = 23;

const ProviderFields = ({ form, secretStored, certificates = [] }) => {
  const { t } = useTranslation('sign-on');
  const field = (name, options) => ({
    label: t(`provider.${name}`),
    ...form.getInputProps(name, options),
  });

  const oidc = (
    <>
      <TextInput
        type="url"
        description={t('provider.issuerHint')}
        {...field('issuer')}
      />
      <TextInput autoComplete="off" {...field('clientId')} />
      <PasswordInput
        autoComplete="new-password"
        description={t(
          secretStored ? 'provider.secretStored' : 'provider.secretHint',
        )}
        {...field('clientSecret')}
      />
    </>
  );

  const saml = (
    <>
      <Radio.Group {...field('metadataSource')}>
        <Group mt={6}>
          <Radio value="metadataUrl" label={t('provider.byUrl')} />
          <Radio value="metadataXml" label={t('provider.pasted')} />
        </Group>
      </Radio.Group>
      {form.values.metadataSource === 'metadataUrl' ? (
        <TextInput
          type="url"
          description={t('provider.metadataUrlHint')}
          {...field('metadataUrl')}
        />
      ) : (
        <Textarea
          rows={6}
          spellCheck={false}
          description={t('provider.metadataXmlHint')}
          {...field('metadataXml')}
        />
      )}
      {certificates.map(({ fingerprint, expiresAt }) => (
        <Text key={fingerprint} size="sm" c="dimmed">
          {t('provider.certificate', {
            fingerprint: fingerprint.slice(0, FINGERPRINT_SHOWN),
            date: formatDate(expiresAt),
          })}
        </Text>
      ))}
    </>
  );

  return (
    <>
      {form.values.protocol === 'oidc' ? oidc : saml}
      <Checkbox
        description={t('provider.phoneOnlyHint')}
        {...field('phoneOnly', { type: 'checkbox' })}
      />
    </>
  );
};

export default ProviderFields;
