import { Text } from '@mantine/core';
import { mdiCheckCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useList, useResource } from '../../api/hooks.js';
import DataTable from '../../components/DataTable.jsx';
import Dialog from '../../components/Dialog.jsx';
import Empty from '../../components/Empty.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import { formatDateTime, formatZone } from '../../utils/time.js';
import { text } from './text.js';

const ISO_TIME = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

const DiagnosticsDialog = ({ kiosk, onClose }) => {
  const { t } = useTranslation('fleet', { keyPrefix: 'diagnostics' });
  const list = useList(`/kiosks/${kiosk.id}/diagnostics`, { limit: 10 });

  const zone = useResource(`/rooms/${kiosk.roomId}`).data?.timezone ?? 'UTC';
  const local = time => formatDateTime(time, zone);

  const columns = [
    {
      title: t('event'),
      render: ({ type, message }) => (
        <TwoLines detail={message.replace(ISO_TIME, local)}>
          {Object.hasOwn(text.diagnostics.types, type)
            ? t(`types.${type}`)
            : type}
        </TwoLines>
      ),
    },
    {
      title: t('when'),
      width: 170,
      render: ({ at }) => <time dateTime={at}>{local(at)}</time>,
    },
  ];

  return (
    <Dialog
      title={t('title', { room: kiosk.roomName })}
      size="xl"
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        {t('paired', { when: local(kiosk.pairedAt), zone: formatZone(zone) })}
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
