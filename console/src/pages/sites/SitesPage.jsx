import { Anchor } from '@mantine/core';
import { mdiPencilOutline, mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../api/client.js';
import { useList } from '../../api/hooks.js';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import DataTable from '../../components/DataTable.jsx';
import MainButton from '../../components/MainButton.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import RowMenu from '../../components/RowMenu.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import { useDialog } from '../../components/useDialog.jsx';
import { formatTime, formatZone } from '../../utils/time.js';
import { useNow } from '../../utils/useNow.js';
import SiteDialog from './SiteDialog.jsx';

const SitesPage = () => {
  const { t } = useTranslation('sites');
  const [dialog, open] = useDialog();
  const list = useList('/sites');
  const now = useNow();

  const askToDelete = ({ id, name }) =>
    open(ConfirmDialog, {
      title: t('remove.title', { name }),
      children: t('remove.body'),
      confirmLabel: t('delete'),
      onConfirm: () => api.delete(`/sites/${id}`),
      success: t('remove.done', { name }),
    });
  const menu = site => [
    {
      label: t('edit'),
      icon: mdiPencilOutline,
      onClick: () => open(SiteDialog, { site }),
    },
    {
      label: t('delete'),
      icon: mdiTrashCanOutline,
      danger: true,
      onClick: () => askToDelete(site),
    },
  ];

  const columns = [
    { title: t('name'), render: site => <TwoLines>{site.name}</TwoLines> },
    { title: t('timezone'), render: site => formatZone(site.timezone) },
    { title: t('localTime'), render: site => formatTime(now, site.timezone) },
    {
      title: t('rooms'),
      render: ({ id, roomCount: count }) => (
        <Anchor component={Link} to={`/rooms?siteId=${id}`} inherit c="blue.9">
          {t('rooms:total', { count })}
        </Anchor>
      ),
    },
    { render: site => <RowMenu name={site.name} items={menu(site)} /> },
  ];

  return (
    <>
      <PageHeader title={t('title')} description={t('lead')}>
        <MainButton icon={mdiPlus} onClick={() => open(SiteDialog)}>
          {t('add')}
        </MainButton>
      </PageHeader>
      <DataTable label={t('title')} list={list} columns={columns} />
      {dialog}
    </>
  );
};

export default SitesPage;
