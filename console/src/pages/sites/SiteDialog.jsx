import { Select, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MAX_LENGTH } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import FormDialog from '../../components/FormDialog.jsx';
import Message from '../../components/Message.jsx';
import { formatZone } from '../../utils/time.js';
import { requiredChoice, requiredText } from '../../utils/validation.js';

// The browser's list has one name for each zone, which may not be the site's.
const zoneOptions = (current = 'UTC') =>
  [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC', current])]
    .sort()
    .map(value => ({ value, label: formatZone(value) }));

const SiteDialog = ({ site, onClose }) => {
  const { t } = useTranslation('sites');
  const form = useForm({
    initialValues: { name: site?.name ?? '', timezone: site?.timezone ?? null },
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
      success={({ name }) => t('saved', { name })}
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
        data={zoneOptions(site?.timezone)}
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
