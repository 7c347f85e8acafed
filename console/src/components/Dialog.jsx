import { Group, Modal, Stack } from '@mantine/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Message from './Message.jsx';

/**
 * Open for as long as it is mounted, so each opening starts afresh. `buttons`,
 * and the `error` they met, stay in view while the rest scrolls. While `busy` it
 * cannot be left, or a failure would go unseen.
 */
const Dialog = ({
  title,
  buttons,
  error,
  busy = false,
  onClose,
  children,
  ...props
}) => {
  const { t } = useTranslation();
  const [opener] = useState(document.activeElement);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

  return (
    <Modal.Root
      opened
      centered
      padding="lg"
      onClose={() => !busy && onClose()}
      {...props}
    >
      <Modal.Overlay color="#111827" backgroundOpacity={0.4} />
      <Modal.Content radius="xl">
        <Modal.Header role="presentation">
          <Modal.Title>{title}</Modal.Title>
          <Modal.CloseButton
            aria-label={t('close')}
            size="lg"
            disabled={busy}
          />
        </Modal.Header>
        <Modal.Body>
          <Stack>{children}</Stack>
        </Modal.Body>
        {buttons && (
          <Stack
            pos="sticky"
            bottom={0}
            bg="var(--ground)"
            px="lg"
            py="md"
            style={{ zIndex: 2, borderTop: '1px solid var(--hairline)' }}
          >
            {error && <Message tone="error">{error.message}</Message>}
            <Group justify="flex-end" gap="sm">
              {buttons}
            </Group>
          </Stack>
        )}
      </Modal.Content>
    </Modal.Root>
  );
};

export default Dialog;
