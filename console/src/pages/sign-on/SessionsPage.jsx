import { Badge, Button, SegmentedControl } from '@mantine/core';
import { mdiAccountClockOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useList } from '../../api/hooks.js';
import Ago from '../../components/Ago.jsx';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import DataTable from '../../components/DataTable.jsx';
import Empty from '../../components/Empty.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import SearchField from '../../components/SearchField.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import { useDialog } from '../../components/useDialog.jsx';
import { formatDateTime } from '../../utils/time.js';

const SessionsPage = () => {
  const { t } = useTranslation('sign-on');
  const [of, setOf] = useState('admins');
  const [search, setSearch] = useState();
  const [dialog, open] = useDialog();
  const list = useList('/sessions', { of, search });

  const revoke = ({ id, name }) =>
    open(ConfirmDialog, {
      title: t('sessions.revokeTitle'),
      children: t('sessions.revokeBody', { name }),
      confirmLabel: t('sessions.revoke'),
      onConfirm: () => api.delete(`/sessions/${id}`),
      success: t('sessions.revoked'),
    });

  const columns = [
    {
      title: t('sessions.person'),
      render: ({ name, email }) => (
        <TwoLines detail={email !== name && email}>{name}</TwoLines>
      ),
    },
    {
      title: t('sessions.where'),
      render: ({ kind, address }) => (
        <TwoLines detail={address}>{t(`callers.${kind}`)}</TwoLines>
      ),
    },
    {
      title: t('sessions.started'),
      render: ({ createdAt }) => <Ago at={createdAt} />,
    },
    {
      title: t('sessions.ends'),
      render: ({ expiresAt }) => formatDateTime(expiresAt),
    },
    {
      render: session =>
        session.current ? (
          <Badge color="blue">{t('sessions.current')}</Badge>
        ) : (
          <Button variant="default" onClick={() => revoke(session)}>
            {t('sessions.revoke')}
          </Button>
        ),
    },
  ];

  return (
    <>
      <PageHeader
        title={t('sessions.title')}
        description={t('sessions.lead')}
      />
      <DataTable
        label={t('sessions.title')}
        list={list}
        columns={columns}
        empty={
          <Empty
            icon={mdiAccountClockOutline}
            title={t('sessions.empty')}
            description={t('sessions.emptyHint')}
          />
        }
        toolbar={
          <>
            <SearchField label={t('sessions.search')} onSearch={setSearch} />
            <SegmentedControl
              aria-label={t('sessions.whose')}
              value={of}
              onChange={setOf}
              data={['admins', 'employees'].map(value => ({
                value,
                label: t(`sessions.${value}`),
              }))}
            />
          </>
        }
      />
      {dialog}
    </>
  );
};

export default SessionsPage;
