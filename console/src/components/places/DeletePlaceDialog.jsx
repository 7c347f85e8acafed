import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import ConfirmDialog from '../ConfirmDialog.jsx';

/** Deletes the room or desk at `path`, and asks again if it is in use. */
const DeletePlaceDialog = ({ path, name, ...props }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('place.deleteTitle', { name })}
      confirmLabel={t('delete')}
      forceLabel={t('place.deleteAnyway')}
      onConfirm={({ force }) => api.delete(path, { params: { force } })}
      success={t('place.deleted', { name })}
      {...props}
    />
  );
};

export default DeletePlaceDialog;
