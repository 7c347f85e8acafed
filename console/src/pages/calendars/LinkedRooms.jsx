import { Switch } from '@mantine/core';
import {
  mdiCheckCircleOutline,
  mdiDoor,
  mdiLinkVariantOff,
  mdiSync,
} from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useAction, useList } from '../../api/hooks.js';
import Ago from '../../components/Ago.jsx';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import DataTable from '../../components/DataTable.jsx';
import Empty from '../../components/Empty.jsx';
import NoMatch from '../../components/NoMatch.jsx';
import RoomLink from '../../components/places/RoomLink.jsx';
import RowMenu from '../../components/RowMenu.jsx';
import SearchField from '../../components/SearchField.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import SyncState from './SyncState.jsx';

const refetchInterval = ({ state }) =>
  state.data?.items.some(room => !room.lastSyncAt && !room.readError)
    ? 1000
    : 10_000;

const LinkedRooms = ({ hasRooms, open }) => {
  const { t } = useTranslation('calendars');
  const [search, setSearch] = useState();
  const [only, setOnly] = useState();
  const list = useList(
    '/calendar-rooms',
    { search, only },
    { refetchInterval },
  );

  const sync = useAction(
    async id => {
      const room = await api.post(`/rooms/${id}/calendar-sync`);
      if (room.readError || room.pushError) {
        list.query.refetch();
        throw new Error(room.readError ?? room.pushError);
      }
      return room;
    },
    { success: ({ name }) => t('rooms.synced', { name }) },
  );

  const unlink = ({ id, name }) =>
    open(ConfirmDialog, {
      title: t('unlink.title', { name }),
      children: t('unlink.body'),
      confirmLabel: t('unlink.action'),
      onConfirm: () =>
        api.patch(`/rooms/${id}`, {
          calendarConnectionId: null,
          calendarResourceId: null,
        }),
      success: t('unlink.done', { name }),
    });

  const menu = room => [
    {
      label: t('rooms.sync'),
      icon: mdiSync,
      onClick: () => sync.mutate(room.id),
    },
    {
      label: t('unlink.action'),
      icon: mdiLinkVariantOff,
      danger: true,
      onClick: () => unlink(room),
    },
  ];

  const columns = [
    {
      title: t('rooms.room'),
      width: '32%',
      render: ({ id, name, calendarResourceId }) => (
        <TwoLines detail={calendarResourceId}>
          <RoomLink id={id} name={name} />
        </TwoLines>
      ),
    },
    { title: t('rooms.state'), render: room => <SyncState room={room} /> },
    {
      title: t('rooms.lastSync'),
      width: 160,
      render: room => <Ago at={room.lastSyncAt} />,
    },
    { render: room => <RowMenu name={room.name} items={menu(room)} /> },
  ];

  const toolbar = (
    <>
      <SearchField label={t('rooms.search')} onSearch={setSearch} />
      <Switch
        label={t('rooms.onlyAttention')}
        onChange={({ target }) =>
          setOnly(target.checked ? 'attention' : undefined)
        }
      />
    </>
  );
  const nothing = only ? (
    <Empty icon={mdiCheckCircleOutline} title={t('rooms.fineTitle')} />
  ) : (
    <Empty
      icon={mdiDoor}
      title={t('rooms.emptyTitle')}
      description={t('rooms.emptyBody')}
    />
  );

  return (
    <DataTable
      label={t('rooms.title')}
      list={list}
      columns={columns}
      toolbar={(hasRooms || search || only) && toolbar}
      empty={search ? <NoMatch /> : nothing}
    />
  );
};

export default LinkedRooms;
