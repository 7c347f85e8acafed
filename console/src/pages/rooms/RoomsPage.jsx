import { Badge, NativeSelect, Text } from '@mantine/core';
import {
  mdiCalendarTodayOutline,
  mdiDoor,
  mdiPencilOutline,
  mdiPlus,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useAll } from '../../api/hooks.js';
import { useFilteredList } from '../../api/useFilteredList.js';
import DataTable from '../../components/DataTable.jsx';
import Empty from '../../components/Empty.jsx';
import ImportButton from '../../components/import/ImportButton.jsx';
import MainButton from '../../components/MainButton.jsx';
import NoMatch from '../../components/NoMatch.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import DeletePlaceDialog from '../../components/places/DeletePlaceDialog.jsx';
import { placeOf } from '../../components/places/placeOf.js';
import RoomLink from '../../components/places/RoomLink.jsx';
import { siteOptions } from '../../components/places/siteOptions.js';
import RowMenu from '../../components/RowMenu.jsx';
import SearchField from '../../components/SearchField.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import { useDialog } from '../../components/useDialog.jsx';
import RoomDialog from './RoomDialog.jsx';

const IMPORT_EXAMPLE = {
  required: { Name: 'Harbour', Floor: 3, Capacity: 8 },
  optional: { Zone: 'east wing', 'Check-in': 'yes', 'Release after': 10 },
};

const RoomsPage = () => {
  const { t } = useTranslation('rooms');
  const navigate = useNavigate();
  const [dialog, open] = useDialog();
  const sites = useAll('/sites').data ?? [];
  const list = useFilteredList('/rooms', ['search', 'siteId']);
  const { search, siteId } = list.filter;
  const total = sites
    .filter(site => !siteId || site.id === siteId)
    .reduce((sum, site) => sum + site.roomCount, 0);
  const isNew = sites.length > 0 && total === 0 && !search && !siteId;

  const menu = room => [
    {
      label: t('day.open'),
      icon: mdiCalendarTodayOutline,
      onClick: () => navigate(room.id),
    },
    {
      label: t('edit'),
      icon: mdiPencilOutline,
      onClick: () => open(RoomDialog, { room }),
    },
    {
      label: t('delete'),
      icon: mdiTrashCanOutline,
      danger: true,
      onClick: () =>
        open(DeletePlaceDialog, {
          path: `/rooms/${room.id}`,
          name: room.name,
          children: t('removeBody'),
        }),
    },
  ];

  const columns = [
    {
      title: t('columns.room'),
      render: room => (
        <TwoLines detail={placeOf(room)}>
          <RoomLink id={room.id} name={room.name} />
        </TwoLines>
      ),
    },
    { title: t('place.site'), render: room => room.siteName },
    {
      title: t('fields.capacity'),
      render: room => t('seats', { count: room.capacity }),
    },
    {
      title: t('columns.checkIn'),
      render: room =>
        room.checkInRequired
          ? t('releasesAfter', { minutes: room.autoReleaseMinutes })
          : t('notRequired'),
    },
    {
      title: t('columns.tablet'),
      render: ({ kioskCount: count }) => (
        <Badge color={count ? 'blue' : 'gray'}>{t('tablets', { count })}</Badge>
      ),
    },
    { render: room => <RowMenu name={room.name} items={menu(room)} /> },
  ];

  const toolbar = (
    <>
      <SearchField
        label={t('search')}
        value={search}
        onSearch={text => list.setFilter({ search: text })}
      />
      {sites.length > 1 && (
        <NativeSelect
          aria-label={t('place.site')}
          data={[{ value: '', label: t('allSites') }, ...siteOptions(sites)]}
          value={siteId ?? ''}
          onChange={event => list.setFilter({ siteId: event.target.value })}
          maw={240}
        />
      )}
      {total > 0 && !search && (
        <Text size="sm" c="dimmed" ml="auto">
          {t('total', { count: total })}
        </Text>
      )}
    </>
  );
  const noRooms = (
    <Empty
      icon={mdiDoor}
      title={t(siteId ? 'empty.atSite' : 'empty.title')}
      description={t('empty.body')}
    />
  );

  return (
    <>
      <PageHeader title={t('title')} description={t('lead')}>
        <ImportButton
          path="/rooms/import"
          title={t('importTitle')}
          example={IMPORT_EXAMPLE}
        />
        <MainButton icon={mdiPlus} onClick={() => open(RoomDialog, { siteId })}>
          {t('add')}
        </MainButton>
      </PageHeader>
      <DataTable
        label={t('title')}
        list={list}
        columns={columns}
        toolbar={!isNew && toolbar}
        empty={search ? <NoMatch /> : noRooms}
      />
      {dialog}
    </>
  );
};

export default RoomsPage;
