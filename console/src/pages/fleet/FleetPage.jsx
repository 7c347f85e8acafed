import { Badge, Group, Text } from '@mantine/core';
import { useSet } from '@mantine/hooks';
import { mdiPlus, mdiTablet } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useFilteredList } from '../../api/useFilteredList.js';
import { useLive } from '../../api/useLive.js';
import DataTable from '../../components/DataTable.jsx';
import Dialog from '../../components/Dialog.jsx';
import Empty from '../../components/Empty.jsx';
import LiveBadge from '../../components/LiveBadge.jsx';
import MainButton from '../../components/MainButton.jsx';
import NoMatch from '../../components/NoMatch.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import SearchField from '../../components/SearchField.jsx';
import { useDialog } from '../../components/useDialog.jsx';
import { fleetColumns } from './fleetColumns.jsx';
import PairingSteps from './PairingSteps.jsx';
import SelectionBar from './SelectionBar.jsx';

const FleetPage = () => {
  const { t } = useTranslation('fleet');
  const [dialog, open] = useDialog();
  const selected = useSet();
  const list = useFilteredList('/kiosks', ['search']);
  const { search } = list.filter;
  const live = useLive('/kiosks', ({ type, data }) => {
    if (type === 'kiosk.removed') {
      selected.delete(data.id);
    }
    return type.startsWith('kiosk.');
  });
  const { total, offline } = list.query.data ?? {};
  const isNew = total === 0 && !search;

  const toolbar = (
    <>
      <SearchField
        label={t('search')}
        value={search}
        onSearch={text => list.setFilter({ search: text })}
      />
      <Group gap="sm" ml={{ sm: 'auto' }}>
        {total > 0 && (
          <>
            <Text size="sm" c="dimmed">
              {t('total', { count: total })}
            </Text>
            <Badge color={offline ? 'red' : 'green'}>
              {offline ? t('offlineCount', { count: offline }) : t('allOnline')}
            </Badge>
          </>
        )}
        <LiveBadge state={live} />
      </Group>
    </>
  );
  const firstSteps = (
    <Empty
      icon={mdiTablet}
      title={t('empty.title')}
      description={t('empty.body')}
    >
      <PairingSteps />
    </Empty>
  );
  const showPairing = () =>
    open(Dialog, { title: t('pair.title'), children: <PairingSteps /> });

  return (
    <>
      <PageHeader title={t('title')} description={t('lead')}>
        {!isNew && (
          <MainButton icon={mdiPlus} onClick={showPairing}>
            {t('pair.title')}
          </MainButton>
        )}
      </PageHeader>
      <DataTable
        label={t('title')}
        list={list}
        columns={fleetColumns({ t, kiosks: list.items, selected, open })}
        toolbar={!isNew && toolbar}
        empty={isNew ? firstSteps : <NoMatch />}
      />
      <SelectionBar {...{ selected, search, list, open }} />
      {dialog}
    </>
  );
};

export default FleetPage;
