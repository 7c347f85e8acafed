import { Select, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MAX_LENGTH } from '@sidelight/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import FormDialog from '../../components/FormDialog.jsx';
import Message from '../../components/Message.jsx';
import { requiredChoice, requiredText } from '../../utils/validation.js';
import { zoneOptions } from './zoneOptions.js';

/** Edits `site`, or adds one, at first called `name`. */
const SiteDialog = ({ site, name = site?.name ?? '', onClose }) => {
  const { t } = useTranslation('sites');
  const [zones] = useState(() => zoneOptions(site?.timezone));
  const form = useForm({
    initialValues: { name, timezone: site?.timezone ?? null },
    validate: { name: requiredText(MAX_LENGTH.name), timezone: requiredChoice },
    transformValues: values => ({ ...values, name: values.name.trim() }),
  });

  return (
    <FormDialog
      title={t(site ? 'editSite' : 'add')}
      form={form}
      onSubmit={values =>
        site
          ? api.patch(`/sites/${site.id}`, values)
          : api.post('/sites', values)
      }
      onClose={onClose}
      success={saved => t('saved', { name: saved.name })}
    >
      <TextInput
        data-autofocus
        label={t('name')}
        {...form.getInputProps('name')}
      />
      <Select
        label={t('timezone')}
        placeholder={t('timezonePlaceholder')}
        nothingFoundMessage={t('noZone')}
        data={zones}
        searchable
        {...form.getInputProps('timezone')}
      />
      {site?.roomCount > 0 && form.isDirty('timezone') && (
        <Message tone="warning">{t('zoneChange')}</Message>
      )}
    </FormDialog>
  );
};

export default SiteDialog;
