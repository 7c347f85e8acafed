import { Select, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MAX_LENGTH } from '@sidelight/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { requiredChoice, requiredText } from '../../utils/validation.js';
import FormDialog from '../FormDialog.jsx';
import Message from '../Message.jsx';
import { zoneOptions } from './zoneOptions.js';

/** Edits `site`, or adds one, at first called `name`. */
const SiteDialog = ({ site, name = site?.name ?? '', onClose }) => {
  const { t } = useTranslation();
  const [zones] = useState(() => zoneOptions(site?.timezone));
  const form = useForm({
    initialValues: { name, timezone: site?.timezone ?? null },
    validate: { name: requiredText(MAX_LENGTH.name), timezone: requiredChoice },
    transformValues: values => ({ ...values, name: values.name.trim() }),
  });

  return (
    <FormDialog
      title={t(site ? 'siteForm.edit' : 'siteForm.add')}
      form={form}
      onSubmit={values =>
        site
          ? api.patch(`/sites/${site.id}`, values)
          : api.post('/sites', values)
      }
      onClose={onClose}
      success={saved => t('place.saved', { name: saved.name })}
    >
      <TextInput
        data-autofocus
        label={t('place.name')}
        {...form.getInputProps('name')}
      />
      <Select
        label={t('siteForm.timezone')}
        placeholder={t('siteForm.timezonePlaceholder')}
        nothingFoundMessage={t('siteForm.noZone')}
        data={zones}
        searchable
        {...form.getInputProps('timezone')}
      />
      {site?.roomCount > 0 && form.isDirty('timezone') && (
        <Message tone="warning">{t('siteForm.zoneChange')}</Message>
      )}
    </FormDialog>
  );
};

export default SiteDialog;
