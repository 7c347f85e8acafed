import { mdiPencilOutline, mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useList } from '../../api/hooks.js';
import CellLink from '../../components/CellLink.jsx';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import DataTable from '../../components/DataTable.jsx';
import MainButton from '../../components/MainButton.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import SiteDialog from '../../components/places/SiteDialog.jsx';
import RowMenu from '../../components/RowMenu.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import { useDialog } from '../../components/useDialog.jsx';
import { formatTime, formatZone } from '../../utils/time.js';
import { useNow } from '../../utils/useNow.js';

const SitesPage = () => {
  const { t } = useTranslation('sites');
  const [dialog, open] = useDialog();
  const list = useList('/sites');
  const now = useNow();

  const askToDelete = ({ id, name }) =>
    open(ConfirmDialog, {
      title: t('place.deleteTitle', { name }),
      children: t('removeBody'),
      confirmLabel: t('delete'),
      onConfirm: () => api.delete(`/sites/${id}`),
      success: t('place.deleted', { name }),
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
    {
      title: t('place.name'),
      render: site => <TwoLines>{site.name}</TwoLines>,
    },
    {
      title: t('siteForm.timezone'),
      render: site => formatZone(site.timezone),
    },
    { title: t('localTime'), render: site => formatTime(now, site.timezone) },
    {
      title: t('rooms'),
      render: ({ id, roomCount: count }) => (
        <CellLink to={`/rooms?siteId=${id}`}>
          {t('rooms:total', { count })}
        </CellLink>
      ),
    },
    { render: site => <RowMenu name={site.name} items={menu(site)} /> },
  ];

  return (
    <>
      <PageHeader title={t('title')} description={t('lead')}>
        <MainButton icon={mdiPlus} onClick={() => open(SiteDialog)}>
          {t('siteForm.add')}
        </MainButton>
      </PageHeader>
      <DataTable label={t('title')} list={list} columns={columns} />
      {dialog}
    </>
  );
};

export default SitesPage;
