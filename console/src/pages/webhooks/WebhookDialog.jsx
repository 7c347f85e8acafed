import { Checkbox, SimpleGrid, Switch, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { WEBHOOK_EVENTS } from '@sidelight/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import FormDialog from '../../components/FormDialog.jsx';
import SecretDialog from '../../components/SecretDialog.jsx';
import { requiredLink } from '../../utils/validation.js';

const BLANK = { url: '', events: WEBHOOK_EVENTS, active: true };

const WebhookDialog = ({ webhook = BLANK, onClose }) => {
  const { t } = useTranslation('webhooks');
  const [created, setCreated] = useState(null);
  const { id, url, events, active } = webhook;
  const form = useForm({
    initialValues: { url, events, active },
    transformValues: values => ({ ...values, url: values.url.trim() }),
    validate: {
      url: requiredLink,
      events: chosen => (chosen.length > 0 ? null : t('eventsMissing')),
    },
  });

  if (created) {
    return (
      <SecretDialog
        title={t('secret.title')}
        label={t('secret.label')}
        secret={created.secret}
        hint={t('secret.hint')}
        onClose={onClose}
      />
    );
  }

  const purpose = id
    ? {
        title: t('editTitle'),
        onSubmit: values => api.patch(`/webhooks/${id}`, values),
        success: t('saved'),
      }
    : {
        title: t('add'),
        submitLabel: t('add'),
        onSubmit: values => api.post('/webhooks', values),
        onDone: setCreated,
      };

  return (
    <FormDialog size="lg" form={form} onClose={onClose} {...purpose}>
      <TextInput
        data-autofocus
        type="url"
        label={t('url')}
        description={t('urlHint')}
        placeholder="https://"
        {...form.getInputProps('url')}
      />
      <Checkbox.Group label={t('events')} {...form.getInputProps('events')}>
        <SimpleGrid cols={{ base: 1, xs: 2 }} verticalSpacing="sm" my="xs">
          {WEBHOOK_EVENTS.map(type => (
            <Checkbox
              key={type}
              value={type}
              label={t(`event.${type}`)}
              description={type}
            />
          ))}
        </SimpleGrid>
      </Checkbox.Group>
      {id && (
        <Switch
          label={t('active')}
          description={t('activeHint')}
          {...form.getInputProps('active', { type: 'checkbox' })}
        />
      )}
    </FormDialog>
  );
};

export default WebhookDialog;
