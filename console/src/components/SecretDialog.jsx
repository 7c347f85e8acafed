import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import CopyField from './CopyField.jsx';
import Dialog from './Dialog.jsx';
import MainButton from './MainButton.jsx';
import Message from './Message.jsx';

/** Shows a secret this once, so a stray click does not close it. */
const SecretDialog = ({ title, label, secret, hint, onClose }) => {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      size="lg"
      onClose={onClose}
      closeOnClickOutside={false}
      closeOnEscape={false}
      buttons={<MainButton onClick={onClose}>{t('done')}</MainButton>}
    >
      <Message tone="warning">{t('secretOnce')}</Message>
      <CopyField label={label} value={secret} />
      <Text size="sm" c="dimmed">
        {hint}
      </Text>
    </Dialog>
  );
};

export default SecretDialog;
