import { NativeSelect, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MAX_PAGE_SIZE } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useTenant } from '../../api/hooks.js';
import FormDialog from '../../components/FormDialog.jsx';
import { languageOptions } from '../../i18n/index.js';

const KEEP = 'keep';
const VALUES = { default: null, on: true, off: false };

const choicesOf = kiosk =>
  kiosk
    ? {
        language: kiosk.language ?? 'default',
        largeText: kiosk.largeText ? 'on' : 'off',
        voiceEnabled: kiosk.voiceEnabled ? 'on' : 'off',
      }
    : { language: KEEP, largeText: KEEP, voiceEnabled: KEEP };

/** Changes the kiosks in `ids`. Given the one `kiosk`, it shows its settings. */
const KioskSettingsDialog = ({ ids, kiosk, onSaved, onClose }) => {
  const { t } = useTranslation('fleet');
  const { defaultLanguage = 'en', speechAvailable } = useTenant().data ?? {};
  const form = useForm({ initialValues: choicesOf(kiosk) });

  const option = value => ({ value, label: t(`settings.${value}`) });
  const keep = kiosk ? [] : [option(KEEP)];
  const onOff = [...keep, option('on'), option('off')];
  const tenantDefault = {
    value: 'default',
    label: t('settings.defaultLanguage', {
      language: t(`languages.${defaultLanguage}`),
    }),
  };

  const save = async choices => {
    const changes = Object.entries(choices)
      .filter(([field]) => form.isDirty(field))
      .map(([field, choice]) => [
        field,
        choice in VALUES ? VALUES[choice] : choice,
      ]);
    const waiting = changes.length > 0 ? [...ids] : [];
    while (waiting.length > 0) {
      await api.patch('/kiosks', {
        ids: waiting.splice(0, MAX_PAGE_SIZE),
        ...Object.fromEntries(changes),
      });
    }
    onSaved?.();
  };

  return (
    <FormDialog
      title={
        kiosk
          ? t('settings.titleAt', { room: kiosk.roomName })
          : t('settings.title', { count: ids.length })
      }
      form={form}
      onSubmit={save}
      onClose={onClose}
      success={t('settings.saved', { count: ids.length })}
    >
      <Text size="sm" c="dimmed">
        {t('settings.lead')}
      </Text>
      <NativeSelect
        data-autofocus
        label={t('settings.language')}
        data={[...keep, tenantDefault, ...languageOptions()]}
        {...form.getInputProps('language')}
      />
      <NativeSelect
        label={t('settings.largeText')}
        description={t('settings.largeTextHint')}
        data={onOff}
        {...form.getInputProps('largeText')}
      />
      {speechAvailable === false ? (
        <NativeSelect
          label={t('settings.voice')}
          description={t('settings.noSpeech')}
          data={[option('off')]}
          disabled
        />
      ) : (
        <NativeSelect
          label={t('settings.voice')}
          description={t('settings.voiceHint')}
          data={onOff}
          {...form.getInputProps('voiceEnabled')}
        />
      )}
    </FormDialog>
  );
};

export default KioskSettingsDialog;
