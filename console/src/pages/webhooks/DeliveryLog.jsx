import { Badge, Text } from '@mantine/core';
import { mdiHistory } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useList } from '../../api/hooks.js';
import Ago from '../../components/Ago.jsx';
import DataTable from '../../components/DataTable.jsx';
import Empty from '../../components/Empty.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import { formatDateTime } from '../../utils/time.js';

const COLORS = {
  pending: 'blue',
  retrying: 'yellow',
  delivered: 'green',
  failed: 'red',
};

const stateOf = ({ status, attempts }) =>
  status === 'pending' && attempts > 0 ? 'retrying' : status;

// Whoever sent a test is watching for its answer.
const refetchInterval = ({ state }) =>
  state.data?.items.some(item => stateOf(item) === 'pending') ? 1000 : 10_000;

const DeliveryLog = ({ path }) => {
  const { t } = useTranslation('webhooks');
  const list = useList(path, {}, { refetchInterval });

  const columns = [
    {
      title: t('log.event'),
      render: ({ type, eventId }) => (
        <TwoLines detail={eventId}>{t(`event.${type}`)}</TwoLines>
      ),
    },
    {
      title: t('log.happened'),
      render: ({ createdAt }) => <Ago at={createdAt} />,
    },
    {
      title: t('status'),
      render: delivery => (
        <Badge color={COLORS[stateOf(delivery)]}>
          {t(`log.state.${stateOf(delivery)}`)}
        </Badge>
      ),
    },
    { title: t('log.attempts'), render: ({ attempts }) => attempts },
    {
      title: t('log.result'),
      width: '30%',
      render: ({ error, responseStatus: status, nextAttemptAt }) => (
        <div>
          {error ?? (status && t('log.answered', { status }))}
          {nextAttemptAt && (
            <Text fz={13} c="dimmed">
              {t('log.next', { time: formatDateTime(nextAttemptAt) })}
            </Text>
          )}
        </div>
      ),
    },
  ];

  return (
    <DataTable
      label={t('log.title')}
      list={list}
      columns={columns}
      empty={
        <Empty
          icon={mdiHistory}
          title={t('log.empty.title')}
          description={t('log.empty.body')}
        />
      }
    />
  );
};

export default DeliveryLog;
