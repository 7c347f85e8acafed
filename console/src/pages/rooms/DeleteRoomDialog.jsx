import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';

const DeleteRoomDialog = ({ room: { id, name }, onClose }) => {
  const { t } = useTranslation('rooms');
  return (
    <ConfirmDialog
      title={t('remove.title', { name })}
      confirmLabel={t('delete')}
      forceLabel={t('remove.anyway')}
      onConfirm={({ force }) =>
        api.delete(`/rooms/${id}`, { params: { force } })
      }
      onClose={onClose}
      success={t('remove.done', { name })}
    >
      {t('remove.body')}
    </ConfirmDialog>
  );
};

export default DeleteRoomDialog;
