import { Group, NativeSelect, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MAX_LENGTH } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useAction } from '../../api/hooks.js';
import LeaveGuard from '../../components/LeaveGuard.jsx';
import MainButton from '../../components/MainButton.jsx';
import { languageOptions } from '../../i18n/index.js';
import { requiredText } from '../../utils/validation.js';

const TenantForm = ({ tenant: { name, defaultLanguage } }) => {
  const { t } = useTranslation('settings');
  const form = useForm({
    initialValues: { name, defaultLanguage },
    validate: { name: requiredText(MAX_LENGTH.name) },
  });
  const save = useAction(
    async values => {
      await api.patch('/tenant', { ...values, name: values.name.trim() });
      form.resetDirty(values);
    },
    { success: t('saved') },
  );

  return (
    <Stack
      component="form"
      noValidate
      onSubmit={form.onSubmit(values => save.mutate(values))}
    >
      <TextInput
        label={t('name')}
        description={t('nameHint')}
        {...form.getInputProps('name')}
      />
      <NativeSelect
        label={t('language')}
        description={t('languageHint')}
        data={languageOptions()}
        {...form.getInputProps('defaultLanguage')}
      />
      <Group>
        <MainButton type="submit" loading={save.isPending}>
          {t('save')}
        </MainButton>
      </Group>
      <LeaveGuard when={form.isDirty()} />
    </Stack>
  );
};

export default TenantForm;
