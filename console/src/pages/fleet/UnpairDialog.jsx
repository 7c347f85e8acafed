import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import Message from '../../components/Message.jsx';

const UnpairDialog = ({ kiosk, onClose }) => {
  const { t } = useTranslation('fleet');
  const { roomName: room, queueSize: count } = kiosk;
  return (
    <ConfirmDialog
      title={t('unpair.title', { room })}
      confirmLabel={t('unpair.action')}
      onConfirm={() => api.delete(`/kiosks/${kiosk.id}`)}
      onClose={onClose}
      success={t('unpair.done', { room })}
    >
      {t('unpair.body')}
      {(count > 0 || !kiosk.online) && (
        <Message tone="warning" mt="md">
          {count > 0 ? t('unpair.queued', { count }) : t('unpair.offline')}
        </Message>
      )}
    </ConfirmDialog>
  );
};

export default UnpairDialog;
