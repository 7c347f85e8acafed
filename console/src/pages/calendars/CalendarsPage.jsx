import { Title } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useList } from '../../api/hooks.js';
import MainButton from '../../components/MainButton.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import { useDialog } from '../../components/useDialog.jsx';
import AccountDialog from './AccountDialog.jsx';
import Accounts from './Accounts.jsx';
import ChooseRoomsDialog from './ChooseRoomsDialog.jsx';
import LinkedRooms from './LinkedRooms.jsx';

const CalendarsPage = () => {
  const { t } = useTranslation('calendars');
  const [dialog, open] = useDialog();
  const accounts = useList('/calendar-connections');
  const onDone = account => open(ChooseRoomsDialog, { account });

  return (
    <>
      <PageHeader title={t('title')} description={t('lead')}>
        <MainButton
          icon={mdiPlus}
          onClick={() => open(AccountDialog, { onDone })}
        >
          {t('connect')}
        </MainButton>
      </PageHeader>
      <Accounts list={accounts} open={open} />
      {accounts.items.length > 0 && (
        <>
          <Title order={2} fz={20} mt="xl" mb="md">
            {t('rooms.title')}
          </Title>
          <LinkedRooms
            hasRooms={accounts.items.some(({ roomCount }) => roomCount > 0)}
            open={open}
          />
        </>
      )}
      {dialog}
    </>
  );
};

export default CalendarsPage;
