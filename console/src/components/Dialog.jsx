import { Group, Modal, Stack } from '@mantine/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Open for as long as it is mounted, so each opening starts afresh. */
const Dialog = ({ title, buttons, children, ...props }) => {
  const { t } = useTranslation();
  const [opener] = useState(document.activeElement);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

  return (
    <Modal.Root opened centered radius="xl" padding="lg" {...props}>
      <Modal.Overlay backgroundOpacity={0.4} />
      <Modal.Content>
        <Modal.Header role="presentation">
          <Modal.Title>{title}</Modal.Title>
          <Modal.CloseButton aria-label={t('close')} size="lg" />
        </Modal.Header>
        <Modal.Body>
          <Stack>
            {children}
            {buttons && (
              <Group justify="flex-end" gap="sm" mt="xs">
                {buttons}
              </Group>
            )}
          </Stack>
        </Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
};

export default Dialog;
