import { useTranslation } from 'react-i18next';
import { api } from '../api/client.js';
import ConfirmDialog from '../components/ConfirmDialog.jsx';
import { formatDay } from '../utils/time.js';

const CancelDialog = ({ booking, onClose }) => {
  const { t } = useTranslation('employee');

  return (
    <ConfirmDialog
      title={t('cancelling.title')}
      confirmLabel={t('cancelling.button')}
      cancelLabel={t('cancelling.keep')}
      success={t('cancelling.done')}
      onConfirm={() => api.delete(`/desk-bookings/${booking.id}`)}
      onClose={onClose}
    >
      {t('cancelling.body', {
        name: booking.deskName,
        day: formatDay(booking.date),
      })}
    </ConfirmDialog>
  );
};

export default CancelDialog;
