import { Text } from '@mantine/core';
import { mdiCheckCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useList } from '../../api/hooks.js';
import DataTable from '../../components/DataTable.jsx';
import Dialog from '../../components/Dialog.jsx';
import Empty from '../../components/Empty.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import { formatDateTime } from '../../utils/time.js';

const DiagnosticsDialog = ({ kiosk, onClose }) => {
  const { t } = useTranslation('fleet', { keyPrefix: 'diagnostics' });
  const list = useList(`/kiosks/${kiosk.id}/diagnostics`, { limit: 10 });

  const columns = [
    {
      title: t('event'),
      render: ({ type, message }) => (
        <TwoLines detail={type}>{message}</TwoLines>
      ),
    },
    {
      title: t('when'),
      width: 170,
      render: ({ at }) => <time dateTime={at}>{formatDateTime(at)}</time>,
    },
  ];

  return (
    <Dialog
      title={t('title', { room: kiosk.roomName })}
      size="xl"
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        {t('paired', { when: formatDateTime(kiosk.pairedAt) })}
      </Text>
      <DataTable
        label={t('action')}
        list={list}
        columns={columns}
        empty={
          <Empty
            color="green"
            icon={mdiCheckCircleOutline}
            title={t('emptyTitle')}
            description={t('emptyBody')}
          />
        }
      />
    </Dialog>
  );
};

export default DiagnosticsDialog;
