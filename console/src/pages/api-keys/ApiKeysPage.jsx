import { Badge, Button } from '@mantine/core';
import { mdiKeyOutline, mdiKeyRemove, mdiOpenInNew, mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useList } from '../../api/hooks.js';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import DataTable from '../../components/DataTable.jsx';
import Empty from '../../components/Empty.jsx';
import Icon from '../../components/Icon.jsx';
import MainButton from '../../components/MainButton.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import RowMenu from '../../components/RowMenu.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import { useDialog } from '../../components/useDialog.jsx';
import { formatDate } from '../../utils/time.js';
import NewKeyDialog from './NewKeyDialog.jsx';

const ApiKeysPage = () => {
  const { t } = useTranslation('api-keys');
  const [dialog, open] = useDialog();
  const list = useList('/api-keys');

  const revoke = ({ id, name }) => ({
    label: t('revoke.action'),
    icon: mdiKeyRemove,
    danger: true,
    onClick: () =>
      open(ConfirmDialog, {
        title: t('revoke.title', { name }),
        children: t('revoke.body'),
        confirmLabel: t('revoke.action'),
        onConfirm: () => api.delete(`/api-keys/${id}`),
        success: t('revoke.done', { name }),
      }),
  });

  const columns = [
    { title: t('name'), render: key => <TwoLines>{key.name}</TwoLines> },
    {
      title: t('access'),
      render: ({ readOnly }) => (
        <Badge color={readOnly ? 'gray' : 'blue'}>
          {t(readOnly ? 'readOnly' : 'full')}
        </Badge>
      ),
    },
    { title: t('created'), render: key => formatDate(key.createdAt) },
    { render: key => <RowMenu name={key.name} items={[revoke(key)]} /> },
  ];

  return (
    <>
      <PageHeader title={t('title')} description={t('lead')}>
        <Button
          component="a"
          href="/docs"
          target="_blank"
          variant="default"
          rightSection={<Icon path={mdiOpenInNew} size={16} />}
        >
          {t('reference')}
        </Button>
        <MainButton icon={mdiPlus} onClick={() => open(NewKeyDialog)}>
          {t('add')}
        </MainButton>
      </PageHeader>
      <DataTable
        label={t('title')}
        list={list}
        columns={columns}
        empty={
          <Empty
            icon={mdiKeyOutline}
            title={t('empty.title')}
            description={t('empty.body')}
          />
        }
      />
      {dialog}
    </>
  );
};

export default ApiKeysPage;
