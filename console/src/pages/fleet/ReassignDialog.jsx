import { Select, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useAll } from '../../api/hooks.js';
import FormDialog from '../../components/FormDialog.jsx';
import Loaded from '../../components/Loaded.jsx';
import { requiredChoice } from '../../utils/validation.js';

const ReassignDialog = ({ kiosk, onClose }) => {
  const { t } = useTranslation('fleet');
  const rooms = useAll('/rooms');
  const form = useForm({
    initialValues: { roomId: null },
    validate: { roomId: requiredChoice },
  });
  const toOption = ({ id, name, siteName, floor }) => ({
    value: id,
    label: t('reassign.option', { name, siteName, floor }),
  });

  return (
    <FormDialog
      title={t('reassign.title', { room: kiosk.roomName })}
      form={form}
      submitLabel={t('reassign.action')}
      onSubmit={values => api.patch(`/kiosks/${kiosk.id}`, values)}
      onClose={onClose}
      success={moved => t('reassign.done', { room: moved.roomName })}
    >
      <Text size="sm" c="dimmed">
        {t('reassign.lead', { room: kiosk.roomName })}
      </Text>
      <Loaded query={rooms}>
        {all => (
          <Select
            label={t('reassign.room')}
            placeholder={t('reassign.placeholder')}
            nothingFoundMessage={t('reassign.noRoom')}
            data={all.filter(room => room.id !== kiosk.roomId).map(toOption)}
            searchable
            limit={200}
            {...form.getInputProps('roomId')}
          />
        )}
      </Loaded>
    </FormDialog>
  );
};

export default ReassignDialog;
