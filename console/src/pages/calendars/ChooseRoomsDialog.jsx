import { Input, NativeSelect } from '@mantine/core';
import { useForm } from '@mantine/form';
import { mdiDoor } from '@mdi/js';
import { MAX_ROOMS_PER_LINK } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useAll, useResource } from '../../api/hooks.js';
import Empty from '../../components/Empty.jsx';
import FormDialog from '../../components/FormDialog.jsx';
import Loaded from '../../components/Loaded.jsx';
import { siteOptions } from '../../components/places/siteOptions.js';
import RoomChoices from './RoomChoices.jsx';

const ChooseRoomsDialog = ({ account, onClose }) => {
  const { t } = useTranslation('calendars');
  const path = `/calendar-connections/${account.id}/rooms`;
  const offered = useResource(path, {}, { staleTime: 'static', gcTime: 0 });
  const rooms = useAll('/rooms');
  const sites = useAll('/sites').data ?? [];

  // `chosen` maps a calendar to the id of its room, or to '' for a new room.
  const form = useForm({
    initialValues: { chosen: {}, siteId: '' },
    validate: {
      chosen: value =>
        Object.keys(value).length ? null : t('choose.required'),
      siteId: value => (needsSite && !value ? t('field.choose') : null),
    },
  });
  const { chosen, siteId } = form.values;
  const needsSite = sites.length > 1 && Object.values(chosen).includes('');

  const linked = new Set(
    rooms.data?.map(
      room => room.calendarConnectionId && room.calendarResourceId,
    ),
  );
  const calendars = (offered.data?.items ?? []).filter(
    ({ resourceId }) => !linked.has(resourceId),
  );
  const wanted = calendars
    .filter(({ resourceId }) => Object.hasOwn(chosen, resourceId))
    .map(each => ({ ...each, roomId: chosen[each.resourceId] || undefined }));

  const save = async () => {
    for (let from = 0; from < wanted.length; from += MAX_ROOMS_PER_LINK) {
      // Those already linked leave the list, should a later batch be refused.
      if (from > 0) {
        rooms.refetch();
      }
      await api.post(path, {
        rooms: wanted.slice(from, from + MAX_ROOMS_PER_LINK),
        siteId: siteId || undefined,
      });
    }
    return wanted.length;
  };

  const choices = () =>
    calendars.length > 0 ? (
      <RoomChoices
        calendars={calendars}
        rooms={rooms.data.filter(room => !room.calendarConnectionId)}
        showSites={sites.length > 1}
        chosen={chosen}
        onChange={value => form.setFieldValue('chosen', value)}
      />
    ) : (
      <Empty
        icon={mdiDoor}
        title={t('choose.noneTitle')}
        description={t('choose.noneBody')}
      />
    );

  return (
    <FormDialog
      title={t('choose.title')}
      size="xl"
      form={form}
      onSubmit={save}
      onClose={onClose}
      submitLabel={t('choose.submit', { count: Object.keys(chosen).length })}
      success={count => t('choose.done', { count })}
    >
      {sites.length > 1 && calendars.length > 0 && (
        <NativeSelect
          label={t('choose.site')}
          data={[
            { value: '', label: t('choose.pickSite') },
            ...siteOptions(sites),
          ]}
          {...form.getInputProps('siteId')}
        />
      )}
      <Loaded query={offered.data ? rooms : offered}>{choices}</Loaded>
      {form.errors.chosen && (
        <Input.Error role="alert">{form.errors.chosen}</Input.Error>
      )}
    </FormDialog>
  );
};

export default ChooseRoomsDialog;
