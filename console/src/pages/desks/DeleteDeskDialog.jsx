import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';

const DeleteDeskDialog = ({ desk: { id, name }, onClose }) => {
  const { t } = useTranslation('rooms');
  return (
    <ConfirmDialog
      title={t('remove.title', { name })}
      confirmLabel={t('delete')}
      forceLabel={t('remove.anyway')}
      success={t('remove.done', { name })}
      onConfirm={params => api.delete(`/desks/${id}`, { params })}
      onClose={onClose}
    >
      {t('desks:removeBody')}
    </ConfirmDialog>
  );
};

export default DeleteDeskDialog;
