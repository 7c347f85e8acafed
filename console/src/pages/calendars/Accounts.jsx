import { Button, Group } from '@mantine/core';
import {
  mdiCalendarSyncOutline,
  mdiConnection,
  mdiKeyOutline,
  mdiLinkVariant,
  mdiLinkVariantOff,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useAction } from '../../api/hooks.js';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import DataTable from '../../components/DataTable.jsx';
import Empty from '../../components/Empty.jsx';
import RowMenu from '../../components/RowMenu.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import AccountDialog from './AccountDialog.jsx';
import ChooseRoomsDialog from './ChooseRoomsDialog.jsx';
import LinkByAddressDialog from './LinkByAddressDialog.jsx';

const Accounts = ({ list, open }) => {
  const { t } = useTranslation('calendars');
  const test = useAction(id => api.get(`/calendar-connections/${id}/rooms`), {
    success: ({ items }) => t('accounts.works', { count: items.length }),
  });

  const disconnect = ({ id, name }) =>
    open(ConfirmDialog, {
      title: t('disconnect.title', { name }),
      children: t('disconnect.body'),
      confirmLabel: t('disconnect.action'),
      onConfirm: () => api.delete(`/calendar-connections/${id}`),
      success: t('disconnect.done', { name }),
    });

  const menu = account => [
    {
      label: t('accounts.test'),
      icon: mdiConnection,
      onClick: () => test.mutate(account.id),
    },
    {
      label: t('byAddress.title'),
      icon: mdiLinkVariant,
      onClick: () => open(LinkByAddressDialog, { account }),
    },
    {
      label: t('form.edit'),
      icon: mdiKeyOutline,
      onClick: () => open(AccountDialog, { account }),
    },
    {
      label: t('disconnect.action'),
      icon: mdiLinkVariantOff,
      danger: true,
      onClick: () => disconnect(account),
    },
  ];

  const columns = [
    {
      title: t('accounts.account'),
      render: ({ provider, name }) => (
        <TwoLines detail={name}>{t(`providers.${provider}`)}</TwoLines>
      ),
    },
    {
      title: t('accounts.rooms'),
      render: account => (
        <Group justify="space-between">
          {t('accounts.count', { count: account.roomCount })}
          <Button
            variant="default"
            onClick={() => open(ChooseRoomsDialog, { account })}
          >
            {t('choose.title')}
          </Button>
        </Group>
      ),
    },
    {
      render: account => <RowMenu name={account.name} items={menu(account)} />,
    },
  ];

  return (
    <DataTable
      label={t('accounts.title')}
      list={list}
      columns={columns}
      empty={
        <Empty
          icon={mdiCalendarSyncOutline}
          title={t('empty.title')}
          description={t('empty.body')}
        />
      }
    />
  );
};

export default Accounts;
