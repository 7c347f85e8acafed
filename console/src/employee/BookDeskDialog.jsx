import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useAll } from '../api/hooks.js';
import Dialog from '../components/Dialog.jsx';
import Loaded from '../components/Loaded.jsx';
import BookDeskForm from './BookDeskForm.jsx';

const BookDeskDialog = ({ bookings = [], onClose }) => {
  const { t } = useTranslation('employee');
  // Not kept: each site carries its own "today".
  const sites = useAll('/desk-sites', {}, { gcTime: 0 });

  return sites.data?.length ? (
    <BookDeskForm sites={sites.data} bookings={bookings} onClose={onClose} />
  ) : (
    <Dialog title={t('booking.open')} onClose={onClose}>
      <Loaded query={sites}>{() => <Text>{t('booking.noDesks')}</Text>}</Loaded>
    </Dialog>
  );
};

export default BookDeskDialog;
