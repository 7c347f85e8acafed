import { Text } from '@mantine/core';
import {
  mdiHistory,
  mdiPencilOutline,
  mdiPlus,
  mdiTrashCanOutline,
  mdiWebhook,
} from '@mdi/js';
import { WEBHOOK_EVENTS } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { api } from '../../api/client.js';
import { useList } from '../../api/hooks.js';
import Ago from '../../components/Ago.jsx';
import CellLink from '../../components/CellLink.jsx';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import DataTable from '../../components/DataTable.jsx';
import Empty from '../../components/Empty.jsx';
import MainButton from '../../components/MainButton.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import RowMenu from '../../components/RowMenu.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import { useDialog } from '../../components/useDialog.jsx';
import WebhookDialog from './WebhookDialog.jsx';
import WebhookState from './WebhookState.jsx';

const hostOf = ({ url }) => new URL(url).host;
const pathOf = ({ id }) => `/webhooks/${id}`;

const WebhooksPage = () => {
  const { t } = useTranslation('webhooks');
  const navigate = useNavigate();
  const [dialog, open] = useDialog();
  const list = useList('/webhooks', {}, { refetchInterval: 15_000 });

  const menu = webhook => [
    {
      label: t('log.title'),
      icon: mdiHistory,
      onClick: () => navigate(pathOf(webhook)),
    },
    {
      label: t('edit'),
      icon: mdiPencilOutline,
      onClick: () => open(WebhookDialog, { webhook }),
    },
    {
      label: t('delete'),
      icon: mdiTrashCanOutline,
      danger: true,
      onClick: () =>
        open(ConfirmDialog, {
          title: t('remove.title', { host: hostOf(webhook) }),
          children: t('remove.body'),
          confirmLabel: t('delete'),
          onConfirm: () => api.delete(pathOf(webhook)),
          success: t('remove.done'),
        }),
    },
  ];

  const columns = [
    {
      title: t('url'),
      width: '36%',
      render: webhook => (
        <TwoLines
          detail={
            <Text inherit lineClamp={1} style={{ wordBreak: 'break-all' }}>
              {webhook.url}
            </Text>
          }
        >
          <CellLink to={pathOf(webhook)}>{hostOf(webhook)}</CellLink>
        </TwoLines>
      ),
    },
    {
      title: t('events'),
      render: ({ events }) =>
        events.length === WEBHOOK_EVENTS.length
          ? t('allEvents')
          : events.map(type => t(`event.${type}`)).join(', '),
    },
    {
      title: t('status'),
      render: webhook => <WebhookState webhook={webhook} />,
    },
    {
      title: t('lastTried'),
      render: ({ lastAttemptAt }) => <Ago at={lastAttemptAt} />,
    },
    {
      render: webhook => (
        <RowMenu name={hostOf(webhook)} items={menu(webhook)} />
      ),
    },
  ];

  return (
    <>
      <PageHeader title={t('title')} description={t('lead')}>
        <MainButton icon={mdiPlus} onClick={() => open(WebhookDialog)}>
          {t('add')}
        </MainButton>
      </PageHeader>
      <DataTable
        label={t('title')}
        list={list}
        columns={columns}
        empty={
          <Empty
            icon={mdiWebhook}
            title={t('empty.title')}
            description={t('empty.body')}
          />
        }
      />
      {dialog}
    </>
  );
};

export default WebhooksPage;
