import { Button, Divider, Group, Stack, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useAction } from '../../api/hooks.js';
import LeaveGuard from '../../components/LeaveGuard.jsx';
import MainButton from '../../components/MainButton.jsx';
import Message from '../../components/Message.jsx';
import { focusFirstError } from '../../utils/validation.js';
import AdminFields from './AdminFields.jsx';
import OurValues from './OurValues.jsx';
import ProviderFields from './ProviderFields.jsx';
import {
  hasStoredSecret,
  toBody,
  toValues,
  validators,
} from './settingsForm.js';
import Step from './Step.jsx';
import TestResult from './TestResult.jsx';

/** `request` carries the set-up link's session; the console's cookie needs none. */
const SettingsEditor = ({ signOn, request, onLive }) => {
  const { t } = useTranslation('sign-on');
  const { live, test } = signOn;
  const form = useForm({
    initialValues: toValues(test?.settings ?? live),
    validate: validators(signOn, t),
  });
  const runTest = useAction(
    async values => {
      const { url } = await api.post('/sign-on/tests', toBody(values), request);
      window.location.assign(url);
    },
    { inlineError: true },
  );
  const goLive = useAction(
    async () => {
      await api.post(`/sign-on/tests/${test.id}/activate`, {}, request);
      onLive?.();
    },
    { success: t('test.live') },
  );
  const discard = useAction(async () => {
    await api.delete(`/sign-on/tests/${test.id}`, request);
    form.setInitialValues(toValues(live));
    form.reset();
  });
  const canGoLive = test?.result?.passed && !form.isDirty();
  const step = (number, key) => ({
    number,
    title: t(`${key}.title`),
    description: t(`${key}.lead`),
  });

  const actions = (
    <>
      {runTest.isError && (
        <Message tone="error">{runTest.error.message}</Message>
      )}
      <Group gap="sm">
        <Button
          type="submit"
          variant={canGoLive ? 'default' : 'gradient'}
          loading={runTest.isPending}
        >
          {t('test.run')}
        </Button>
        {canGoLive && (
          <MainButton
            loading={goLive.isPending}
            onClick={() => goLive.mutate()}
          >
            {t('test.activate')}
          </MainButton>
        )}
        {canGoLive && live && (
          <Text size="sm" c="dimmed">
            {t('test.endsSessions')}
          </Text>
        )}
      </Group>
    </>
  );

  return (
    <Stack
      component="form"
      gap="xl"
      noValidate
      onSubmit={form.onSubmit(
        values => runTest.mutate(values),
        focusFirstError(form),
      )}
    >
      {live && !test && (
        <Message tone="success" style={{ overflowWrap: 'anywhere' }}>
          {t('settings.live', {
            protocol: t(`protocols.${live.protocol}`),
            issuer: live.issuer,
          })}
        </Message>
      )}
      {live && test && (
        <Message tone="warning">
          <Group justify="space-between" gap="xs">
            {t('test.notLive')}
            <Button
              size="xs"
              variant="default"
              onClick={() => discard.mutate()}
            >
              {t('test.discard')}
            </Button>
          </Group>
        </Message>
      )}
      <Step {...step(1, 'ours')}>
        <OurValues form={form} ours={signOn.ours} />
      </Step>
      <Divider />
      <Step {...step(2, 'provider')}>
        <ProviderFields
          form={form}
          secretStored={hasStoredSecret(signOn, form.values)}
          certificates={(test?.settings ?? live)?.certificates}
        />
      </Step>
      <Divider />
      <Step {...step(3, 'admins')}>
        <AdminFields form={form} />
      </Step>
      <Divider />
      <Step {...step(4, 'test')}>
        {test?.result ? (
          <TestResult result={test.result}>{actions}</TestResult>
        ) : (
          actions
        )}
      </Step>
      <LeaveGuard when={form.isDirty()} />
    </Stack>
  );
};

export default SettingsEditor;
