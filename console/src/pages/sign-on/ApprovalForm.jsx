import { Button, Checkbox, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useAction } from '../../api/hooks.js';
import MainButton from '../../components/MainButton.jsx';
import Message from '../../components/Message.jsx';
import TwoLines from '../../components/TwoLines.jsx';

const digits = text => text.replace(/\D/g, '');

const ApprovalForm = ({ path, approval, onRefused }) => {
  const { t } = useTranslation('sign-on');
  const { kiosk, address, sameAddress } = approval;
  const form = useForm({
    initialValues: { userCode: '', inFront: false },
    validate: {
      userCode: value =>
        digits(value).length === 6 ? null : t('approval.codeNeeded'),
      inFront: value => (value ? null : t('approval.inFrontNeeded')),
    },
  });
  const approve = useAction(
    values =>
      api.post(`${path}/approve`, {
        ...values,
        userCode: digits(values.userCode),
      }),
    { inlineError: true },
  );
  const refuse = useAction(() => api.delete(path));
  const onError = ({ message }) => {
    form.setFieldError('userCode', message);
    onRefused();
  };

  return (
    <Stack
      component="form"
      noValidate
      onSubmit={form.onSubmit(values => approve.mutate(values, { onError }))}
    >
      <Stack
        gap="sm"
        p="md"
        bg="var(--ground)"
        bd="1px solid var(--hairline)"
        bdrs="md"
      >
        <TwoLines
          detail={t(kiosk ? 'approval.pairedMay' : 'approval.unpairedMay')}
        >
          {kiosk ? t('approval.paired', kiosk) : t('approval.unpaired')}
        </TwoLines>
        <TwoLines
          detail={t(
            sameAddress ? 'approval.sameAddress' : 'approval.otherAddress',
          )}
        >
          {t('approval.address', { address })}
        </TwoLines>
      </Stack>
      <Message tone="warning">{t('approval.warning')}</Message>
      <Checkbox
        size="md"
        label={t('approval.inFront')}
        {...form.getInputProps('inFront', { type: 'checkbox' })}
      />
      <TextInput
        size="md"
        label={t('approval.code')}
        inputMode="numeric"
        autoComplete="off"
        maxLength={8}
        styles={{
          input: {
            height: 56,
            fontSize: 26,
            fontWeight: 800,
            letterSpacing: 6,
            textAlign: 'center',
          },
        }}
        {...form.getInputProps('userCode')}
      />
      <MainButton type="submit" size="md" h={48} loading={approve.isPending}>
        {t('approval.approve')}
      </MainButton>
      <Button
        variant="default"
        size="md"
        h={48}
        loading={refuse.isPending}
        onClick={() => refuse.mutate()}
      >
        {t('approval.refuse')}
      </Button>
    </Stack>
  );
};

export default ApprovalForm;
