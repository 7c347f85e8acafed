import { Button, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../api/hooks.js';
import Dialog from './Dialog.jsx';
import Message from './Message.jsx';

/**
 * Asks before `onConfirm({ force })` does what cannot be undone. With
 * `forceLabel`, an `in_use` refusal becomes a warning and a second question.
 */
const ConfirmDialog = ({
  title,
  confirmLabel,
  cancelLabel,
  forceLabel,
  onConfirm,
  onClose,
  success,
  children,
}) => {
  const { t } = useTranslation();
  const action = useAction(onConfirm, { success, inlineError: true });
  const [warning, setWarning] = useState(null);
  const force = Boolean(warning);
  const onError = error => {
    if (forceLabel && error.code === 'in_use') {
      setWarning(error);
    }
  };

  const confirm = event => {
    // The second half of a double click must not answer the second question.
    if (event.detail < 2) {
      action.mutate({ force }, { onSuccess: () => onClose(), onError });
    }
  };

  const buttons = (
    <>
      <Button
        variant="default"
        disabled={action.isPending}
        onClick={onClose}
        data-autofocus
      >
        {cancelLabel ?? t('cancel')}
      </Button>
      <Button color="red" loading={action.isPending} onClick={confirm}>
        {force ? forceLabel : confirmLabel}
      </Button>
    </>
  );

  return (
    <Dialog
      busy={action.isPending}
      error={action.error !== warning && action.error}
      title={title}
      onClose={onClose}
      buttons={buttons}
    >
      <Text component="div" size="sm">
        {children}
      </Text>
      {warning && (
        <Message tone="warning" role="alert">
          {warning.message}
        </Message>
      )}
    </Dialog>
  );
};

export default ConfirmDialog;
