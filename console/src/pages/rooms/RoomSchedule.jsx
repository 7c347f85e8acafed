import { Badge, Button, Group, Text } from '@mantine/core';
import { mdiCalendarCheckOutline } from '@mdi/js';
import { clashingIds, holdsRoom, localDate, toMs } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { useAll } from '../../api/hooks.js';
import { useLive } from '../../api/useLive.js';
import DataTable from '../../components/DataTable.jsx';
import Empty from '../../components/Empty.jsx';
import LiveBadge from '../../components/LiveBadge.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import { useDialog } from '../../components/useDialog.jsx';
import { formatDay, formatZone, isDate } from '../../utils/time.js';
import { useNow } from '../../utils/useNow.js';
import CancelBookingDialog from './CancelBookingDialog.jsx';
import DayPicker from './DayPicker.jsx';
import { statusOf, timesOf, titleOf } from './describe.js';

const STATUS_COLORS = {
  scheduled: 'blue',
  awaited: 'yellow',
  running: 'green',
  checkedIn: 'green',
};

const RoomSchedule = ({ room }) => {
  const { t } = useTranslation('rooms');
  const [address, setAddress] = useSearchParams();
  const [dialog, open] = useDialog();
  const now = useNow();
  const today = localDate(now, room.timezone);
  const date = isDate(address.get('date')) ? address.get('date') : today;

  const path = `/rooms/${room.id}/bookings`;
  const query = useAll(path, { date });
  const live = useLive(
    path,
    ({ type, data }) => type.startsWith('booking.') && data.roomId === room.id,
  );
  const items = query.data ?? [];
  const clashing = clashingIds(items, now);
  const when = booking => timesOf(booking, date, room.timezone);

  const columns = [
    {
      title: t('day.time'),
      width: 170,
      render: booking => <TwoLines>{when(booking)}</TwoLines>,
    },
    {
      title: t('day.meeting'),
      render: booking => (
        <TwoLines detail={booking.organiserName}>{titleOf(booking)}</TwoLines>
      ),
    },
    {
      title: t('day.status'),
      render: booking => (
        <Group gap={6}>
          <Badge color={STATUS_COLORS[statusOf(booking, now)] ?? 'gray'}>
            {t(`day.statuses.${statusOf(booking, now)}`)}
          </Badge>
          {booking.isPrivate && <Badge color="gray">{t('day.private')}</Badge>}
          {clashing.has(booking.id) && (
            <Badge color="yellow">{t('day.clash')}</Badge>
          )}
        </Group>
      ),
    },
    {
      title: t('day.source'),
      render: ({ source }) => t(`day.sources.${source}`),
    },
    {
      render: booking =>
        holdsRoom(booking, now) &&
        toMs(booking.end) > now && (
          <Button
            aria-label={t('cancelBooking.label', { title: titleOf(booking) })}
            variant="subtle"
            color="red"
            onClick={() =>
              open(CancelBookingDialog, { booking, when: when(booking) })
            }
          >
            {t('cancel')}
          </Button>
        ),
    },
  ];

  const toolbar = (
    <>
      <DayPicker
        date={date}
        today={today}
        onChange={next => setAddress({ date: next }, { replace: true })}
      />
      <Text size="sm" c="dimmed" flex="1 1 12rem">
        {formatDay(date)} · {t('day.zone', { zone: formatZone(room.timezone) })}
      </Text>
      <LiveBadge state={live} />
    </>
  );

  return (
    <>
      <DataTable
        label={t('day.bookings')}
        list={{ query, items }}
        columns={columns}
        toolbar={toolbar}
        empty={
          <Empty
            color="green"
            icon={mdiCalendarCheckOutline}
            title={t('day.emptyTitle')}
            description={t('day.emptyBody')}
          />
        }
      />
      {dialog}
    </>
  );
};

export default RoomSchedule;
