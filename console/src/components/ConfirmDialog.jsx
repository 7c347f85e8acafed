import { Button, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useAction } from '../api/hooks.js';
import Dialog from './Dialog.jsx';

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
  const force = Boolean(forceLabel) && action.error?.code === 'in_use';

  const confirm = event => {
    // The second half of a double click must not answer the second question.
    if (event.detail < 2) {
      action.mutate({ force }, { onSuccess: () => onClose() });
    }
  };

  const buttons = (
    <>
      <Button variant="default" onClick={onClose} data-autofocus>
        {cancelLabel ?? t('cancel')}
      </Button>
      <Button color="red" loading={action.isPending} onClick={confirm}>
        {force ? forceLabel : confirmLabel}
      </Button>
    </>
  );

  return (
    <Dialog
      error={action.error}
      errorTone={force ? 'warning' : 'error'}
      title={title}
      onClose={onClose}
      buttons={buttons}
    >
      <Text component="div" size="sm">
        {children}
      </Text>
    </Dialog>
  );
};

export default ConfirmDialog;
