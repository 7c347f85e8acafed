import { SegmentedControl, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { CALENDAR_ACCOUNTS } from '@sidelight/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import FormDialog from '../../components/FormDialog.jsx';
import { requiredLink, requiredText } from '../../utils/validation.js';

const PROVIDERS = Object.keys(CALENDAR_ACCOUNTS);

const eachField = (providers, valueFor) =>
  Object.fromEntries(
    providers
      .flatMap(provider => Object.entries(CALENDAR_ACCOUNTS[provider].fields))
      .map(([name, maxLength]) => [name, valueFor(name, maxLength)]),
  );

/** Connects an account, or replaces the credentials of `account`. */
const AccountDialog = ({ account, ...props }) => {
  const { t } = useTranslation('calendars');
  const [provider, setProvider] = useState(account?.provider ?? PROVIDERS[0]);
  const { fields, secret } = CALENDAR_ACCOUNTS[provider];

  const form = useForm({
    initialValues: eachField(PROVIDERS, name => account?.[name] ?? ''),
    validate: eachField([provider], (name, maxLength) =>
      name === 'url' ? requiredLink : requiredText(maxLength),
    ),
  });

  const save = values =>
    api({
      method: account ? 'patch' : 'post',
      url: `/calendar-connections${account ? `/${account.id}` : ''}?test=true`,
      data: {
        provider,
        ...eachField([provider], name =>
          name === 'password' ? values[name] : values[name].trim(),
        ),
      },
    });

  return (
    <FormDialog
      title={t(account ? 'form.edit' : 'connect')}
      form={form}
      onSubmit={save}
      submitLabel={t('form.submit')}
      success={account && t('form.saved')}
      {...props}
    >
      {!account && (
        <SegmentedControl
          aria-label={t('form.provider')}
          data={PROVIDERS.map(value => ({
            value,
            label: t(`providers.${value}`),
          }))}
          value={provider}
          onChange={setProvider}
          size="md"
        />
      )}
      <Text size="sm" c="dimmed">
        {t(`form.help.${provider}`)}
      </Text>
      {Object.keys(fields).map(name => (
        <TextInput
          key={name}
          label={t(`form.labels.${name}`)}
          autoCapitalize="none"
          autoComplete="off"
          spellCheck={false}
          {...(name === 'url' && { type: 'url', placeholder: 'https://' })}
          {...(name === secret && {
            type: 'password',
            autoComplete: 'new-password',
            description: t('form.secretHint'),
          })}
          {...form.getInputProps(name)}
        />
      ))}
    </FormDialog>
  );
};

export default AccountDialog;
