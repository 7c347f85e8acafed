import { Switch, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MAX_LENGTH } from '@sidelight/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import FormDialog from '../../components/FormDialog.jsx';
import SecretDialog from '../../components/SecretDialog.jsx';
import { requiredText } from '../../utils/validation.js';

const NewKeyDialog = ({ onClose }) => {
  const { t } = useTranslation('api-keys');
  const [created, setCreated] = useState(null);
  const form = useForm({
    initialValues: { name: '', allowWrites: false },
    validate: { name: requiredText(MAX_LENGTH.name) },
  });

  if (created) {
    return (
      <SecretDialog
        title={t('secret.title', { name: created.name })}
        label={t('secret.label')}
        secret={created.key}
        hint={t('secret.hint')}
        onClose={onClose}
      />
    );
  }
  return (
    <FormDialog
      title={t('add')}
      submitLabel={t('add')}
      form={form}
      onSubmit={({ name, allowWrites }) =>
        api.post('/api-keys', { name: name.trim(), readOnly: !allowWrites })
      }
      onDone={setCreated}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label={t('name')}
        description={t('nameHint')}
        {...form.getInputProps('name')}
      />
      <Switch
        label={t('allowWrites')}
        description={t('allowWritesHint')}
        {...form.getInputProps('allowWrites', { type: 'checkbox' })}
      />
    </FormDialog>
  );
};

export default NewKeyDialog;
