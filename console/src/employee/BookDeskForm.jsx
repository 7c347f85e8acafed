import { NativeSelect, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { DESK_DAYS_AHEAD, shiftDate } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { api } from '../api/client.js';
import { queryClient } from '../api/queryClient.js';
import FormDialog from '../components/FormDialog.jsx';
import { siteOptions } from '../components/places/siteOptions.js';
import { formatDay } from '../utils/time.js';
import { requiredChoice } from '../utils/validation.js';
import FreeDesks from './FreeDesks.jsx';

const firstOpenDay = (day, bookings) =>
  bookings.some(({ date }) => date === day)
    ? firstOpenDay(shiftDate(day, 1), bookings)
    : day;

const BookDeskForm = ({ sites, bookings, onClose }) => {
  const { t } = useTranslation('employee');
  const usual = sites.find(site => site.isUsual) ?? sites[0];
  const form = useForm({
    initialValues: {
      siteId: usual.id,
      date: firstOpenDay(usual.today, bookings),
      deskId: null,
    },
    validate: { deskId: requiredChoice },
    onValuesChange: (values, before) => {
      if (values.siteId !== before.siteId || values.date !== before.date) {
        form.setFieldValue('deskId', null);
      }
    },
  });
  const { siteId, date } = form.values;
  const { today } = sites.find(site => site.id === siteId) ?? usual;
  const last = shiftDate(today, DESK_DAYS_AHEAD);
  const isBookable = date >= today && date <= last;

  const book = ({ deskId }) =>
    api.post('/desk-bookings', { deskId, date }).catch(error => {
      // The desk may have just gone, or the booking been made and its reply lost.
      queryClient.invalidateQueries();
      throw error;
    });

  return (
    <FormDialog
      title={t('booking.open')}
      submitLabel={t('booking.submit')}
      form={form}
      onSubmit={book}
      success={({ deskName }) =>
        t('booking.done', { name: deskName, day: formatDay(date) })
      }
      onClose={onClose}
    >
      {sites.length > 1 && (
        <NativeSelect
          size="md"
          label={t('booking.site')}
          data={siteOptions(sites)}
          {...form.getInputProps('siteId')}
        />
      )}
      <TextInput
        type="date"
        size="md"
        label={t('booking.day')}
        min={today}
        max={last}
        {...form.getInputProps('date')}
        error={!isBookable && t('booking.dayRange', { last: formatDay(last) })}
      />
      {isBookable && (
        <FreeDesks
          siteId={siteId}
          date={date}
          {...form.getInputProps('deskId')}
        />
      )}
    </FormDialog>
  );
};

export default BookDeskForm;
