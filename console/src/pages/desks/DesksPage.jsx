import { Badge, Card } from '@mantine/core';
import {
  mdiDesk,
  mdiPencilOutline,
  mdiPlus,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tenantUrl } from '../../api/client.js';
import { useList } from '../../api/hooks.js';
import CopyField from '../../components/CopyField.jsx';
import DataTable from '../../components/DataTable.jsx';
import Empty from '../../components/Empty.jsx';
import ImportButton from '../../components/import/ImportButton.jsx';
import MainButton from '../../components/MainButton.jsx';
import NoMatch from '../../components/NoMatch.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import DeletePlaceDialog from '../../components/places/DeletePlaceDialog.jsx';
import { placeOf } from '../../components/places/placeOf.js';
import RowMenu from '../../components/RowMenu.jsx';
import SearchField from '../../components/SearchField.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import { useDialog } from '../../components/useDialog.jsx';
import DeskDialog from './DeskDialog.jsx';

const IMPORT_EXAMPLE = {
  required: { Name: 'Desk 14', Floor: 3 },
  optional: { Zone: 'east wing' },
};
const BADGES = { free: 'gray', booked: 'blue', confirmed: 'green' };

const DesksPage = () => {
  const { t } = useTranslation('desks');
  const [search, setSearch] = useState();
  const [dialog, open] = useDialog();
  const list = useList('/desks', { search });
  const isNew =
    list.query.isSuccess &&
    !list.query.isPlaceholderData &&
    list.items.length === 0 &&
    !search;

  const menu = desk => [
    {
      label: t('edit'),
      icon: mdiPencilOutline,
      onClick: () => open(DeskDialog, { desk }),
    },
    {
      label: t('delete'),
      icon: mdiTrashCanOutline,
      danger: true,
      onClick: () =>
        open(DeletePlaceDialog, {
          path: `/desks/${desk.id}`,
          name: desk.name,
          children: t('removeBody'),
        }),
    },
  ];
  const columns = [
    {
      title: t('columns.desk'),
      render: desk => <TwoLines detail={placeOf(desk)}>{desk.name}</TwoLines>,
    },
    { title: t('place.site'), render: desk => desk.siteName },
    {
      title: t('columns.today'),
      render: ({ today }) => (
        <Badge color={BADGES[today]}>{t(`today.${today}`)}</Badge>
      ),
    },
    { render: desk => <RowMenu name={desk.name} items={menu(desk)} /> },
  ];

  return (
    <>
      <PageHeader title={t('title')} description={t('lead')}>
        <ImportButton
          path="/desks/import"
          title={t('importTitle')}
          example={IMPORT_EXAMPLE}
        />
        <MainButton icon={mdiPlus} onClick={() => open(DeskDialog)}>
          {t('add')}
        </MainButton>
      </PageHeader>
      <Card mb="md" p="md">
        <CopyField label={t('address')} value={`${tenantUrl}/desk`} />
      </Card>
      <DataTable
        label={t('title')}
        list={list}
        columns={columns}
        toolbar={
          !isNew && <SearchField label={t('search')} onSearch={setSearch} />
        }
        empty={
          isNew ? (
            <Empty
              icon={mdiDesk}
              title={t('empty.title')}
              description={t('empty.body')}
            />
          ) : (
            <NoMatch />
          )
        }
      />
      {dialog}
    </>
  );
};

export default DesksPage;
