import { NativeSelect, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MAX_LENGTH } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useAll } from '../../api/hooks.js';
import FormDialog from '../../components/FormDialog.jsx';
import {
  requiredChoice,
  requiredLink,
  requiredText,
} from '../../utils/validation.js';

/** For a calendar that the account can open but does not list. */
const LinkByAddressDialog = ({ account, onClose }) => {
  const { t } = useTranslation('calendars');
  const options = useAll('/rooms')
    .data?.filter(room => !room.calendarConnectionId)
    .map(room => ({ value: room.id, label: `${room.name}, ${room.siteName}` }));
  const isUrl = account.provider === 'caldav';
  const form = useForm({
    initialValues: { roomId: '', address: '' },
    validate: {
      roomId: requiredChoice,
      address: isUrl ? requiredLink : requiredText(MAX_LENGTH.url),
    },
  });

  const save = ({ roomId, address }) =>
    api.patch(`/rooms/${roomId}`, {
      calendarConnectionId: account.id,
      calendarResourceId: address.trim(),
    });

  return (
    <FormDialog
      title={t('byAddress.title')}
      form={form}
      onSubmit={save}
      onClose={onClose}
      submitLabel={t('byAddress.submit')}
      success={t('choose.done', { count: 1 })}
    >
      <NativeSelect
        label={t('byAddress.room')}
        description={options?.length === 0 && t('byAddress.noRooms')}
        data={['', ...(options ?? [])]}
        {...form.getInputProps('roomId')}
      />
      <TextInput
        label={t('byAddress.address', { context: account.provider })}
        type={isUrl ? 'url' : 'email'}
        {...form.getInputProps('address')}
      />
    </FormDialog>
  );
};

export default LinkByAddressDialog;
