import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import Message from '../../components/Message.jsx';
import { titleOf } from './describe.js';

const CancelBookingDialog = ({ booking, when, onClose }) => {
  const { t } = useTranslation('rooms', { keyPrefix: 'cancelBooking' });
  return (
    <ConfirmDialog
      title={t('title')}
      confirmLabel={t('confirm')}
      cancelLabel={t('keep')}
      onConfirm={() => api.delete(`/bookings/${booking.id}`)}
      onClose={onClose}
      success={t('done')}
    >
      {t('body', { title: titleOf(booking), when })}
      {booking.calendarEventId && <Message mt="md">{t('calendar')}</Message>}
    </ConfirmDialog>
  );
};

export default CancelBookingDialog;
