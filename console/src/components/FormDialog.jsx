import { Button, Stack, Text } from '@mantine/core';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../api/hooks.js';
import { focusFirstError } from '../utils/validation.js';
import Dialog from './Dialog.jsx';
import MainButton from './MainButton.jsx';

/**
 * A dialog around a Mantine `useForm`. `onSubmit(values)` writes; then
 * `onDone(result)` runs, or the dialog closes. A refusal keeps what was typed.
 */
const FormDialog = ({
  form,
  onSubmit,
  onClose,
  onDone = () => onClose(),
  submitLabel,
  success,
  children,
  ...props
}) => {
  const { t } = useTranslation();
  const formId = useId();
  const [asking, setAsking] = useState(false);
  const save = useAction(onSubmit, { success, inlineError: true });

  const submit = form.onSubmit(
    values => save.mutate(values, { onSuccess: result => onDone(result) }),
    focusFirstError(form),
  );
  const leave = () => (form.isDirty() ? setAsking(true) : onClose());

  const question = (
    <>
      <Text role="alert" size="sm" fw={700} flex="1 1 100%" ta="right">
        {t('discard.question')}
      </Text>
      <Button key="keep" variant="default" onClick={() => setAsking(false)}>
        {t('discard.keep')}
      </Button>
      <Button key="discard" color="red" onClick={onClose}>
        {t('discard.confirm')}
      </Button>
    </>
  );
  const buttons = (
    <>
      <Button variant="default" disabled={save.isPending} onClick={onClose}>
        {t('cancel')}
      </Button>
      <MainButton type="submit" form={formId} loading={save.isPending}>
        {submitLabel ?? t('save')}
      </MainButton>
    </>
  );

  return (
    <Dialog
      busy={save.isPending}
      error={save.error}
      onClose={leave}
      buttons={asking ? question : buttons}
      {...props}
    >
      <Stack component="form" id={formId} noValidate onSubmit={submit}>
        {children}
      </Stack>
    </Dialog>
  );
};

export default FormDialog;
