import { useTranslation } from 'react-i18next';
import CopyField from './CopyField.jsx';
import Dialog from './Dialog.jsx';
import MainButton from './MainButton.jsx';
import Message from './Message.jsx';

/** Shows a secret this once, so a stray click does not close it. */
const SecretDialog = ({ title, label, secret, onClose, children }) => {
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
      {children}
    </Dialog>
  );
};

export default SecretDialog;
