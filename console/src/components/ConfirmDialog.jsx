import { Button, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useAction } from '../api/hooks.js';
import Dialog from './Dialog.jsx';
import Message from './Message.jsx';

/** Asks before `onConfirm()` does what cannot be undone. */
const ConfirmDialog = ({
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  success,
  children,
}) => {
  const { t } = useTranslation();
  const action = useAction(onConfirm, { success, inlineError: true });

  const buttons = (
    <>
      <Button variant="default" onClick={onClose} data-autofocus>
        {cancelLabel ?? t('cancel')}
      </Button>
      <Button
        color="red"
        loading={action.isPending}
        onClick={() => action.mutate(undefined, { onSuccess: () => onClose() })}
      >
        {confirmLabel}
      </Button>
    </>
  );

  return (
    <Dialog title={title} onClose={onClose} buttons={buttons}>
      <Text component="div" size="sm">
        {children}
      </Text>
      {action.isError && <Message tone="error">{action.error.message}</Message>}
    </Dialog>
  );
};

export default ConfirmDialog;
