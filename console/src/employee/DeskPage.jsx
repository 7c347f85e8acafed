import { Button, Card, Container, Group, Stack, Title } from '@mantine/core';
import { mdiDesk, mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { api } from '../api/client.js';
import { useAction, useAll } from '../api/hooks.js';
import DocumentTitle from '../components/DocumentTitle.jsx';
import Empty from '../components/Empty.jsx';
import Loaded from '../components/Loaded.jsx';
import Logo from '../components/Logo.jsx';
import MainButton from '../components/MainButton.jsx';
import SignInPage from '../components/SignInPage.jsx';
import { useDialog } from '../components/useDialog.jsx';
import BookDeskDialog from './BookDeskDialog.jsx';
import CancelDialog from './CancelDialog.jsx';
import LaterBookings from './LaterBookings.jsx';
import TodayCard from './TodayCard.jsx';

export { text } from './text.js';

const awaitsScan = booking => booking.isToday && booking.status === 'booked';
// Quick while a code is showing, so that the phone agrees with the door.
const refetchInterval = ({ state }) =>
  state.error?.status !== 401 && (state.data?.some(awaitsScan) ? 3000 : 60_000);

const DeskPage = () => {
  const { t } = useTranslation('employee');
  const bookings = useAll('/desk-bookings', {}, { refetchInterval });
  const signOut = useAction(() => api.delete('/auth/employee-session'));
  const [dialog, open] = useDialog();
  const cancel = booking => open(CancelDialog, { booking });

  if (bookings.error?.status === 401) {
    return <SignInPage client="employee" description={t('signIn')} />;
  }
  const today = bookings.data?.find(booking => booking.isToday);

  return (
    <Container component="main" size={460} py="md">
      <DocumentTitle title={t('title')} />
      <Stack>
        <Group justify="space-between">
          <Logo />
          <Button
            variant="subtle"
            h={44}
            loading={signOut.isPending}
            onClick={() => signOut.mutate()}
          >
            {t('signOut')}
          </Button>
        </Group>
        <Group justify="space-between">
          <Title fz={28}>{t('title')}</Title>
          <MainButton
            icon={mdiPlus}
            h={44}
            onClick={() => open(BookDeskDialog, { bookings: bookings.data })}
          >
            {t('booking.open')}
          </MainButton>
        </Group>
        <Loaded query={bookings}>
          {items => (
            <>
              {today ? (
                <TodayCard booking={today} onCancel={cancel} />
              ) : (
                <Card>
                  <Empty
                    icon={mdiDesk}
                    title={t('today.none')}
                    description={t('today.noneHint')}
                  />
                </Card>
              )}
              <LaterBookings
                bookings={items.filter(booking => booking !== today)}
                onCancel={cancel}
              />
            </>
          )}
        </Loaded>
      </Stack>
      {dialog}
    </Container>
  );
};

export default DeskPage;
