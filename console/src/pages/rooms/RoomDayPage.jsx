import { Button } from '@mantine/core';
import { mdiArrowLeft, mdiPencilOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { useResource } from '../../api/hooks.js';
import Icon from '../../components/Icon.jsx';
import Loaded from '../../components/Loaded.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import { useDialog } from '../../components/useDialog.jsx';
import { placeOf } from './describe.js';
import RoomDialog from './RoomDialog.jsx';
import RoomSchedule from './RoomSchedule.jsx';

const RoomDayPage = () => {
  const { t } = useTranslation('rooms');
  const query = useResource(`/rooms/${encodeURIComponent(useParams().id)}`);
  const [dialog, open] = useDialog();

  return (
    <>
      <Button
        component={Link}
        to="/rooms"
        variant="subtle"
        leftSection={<Icon path={mdiArrowLeft} size={18} />}
        px="xs"
        ml={-10}
      >
        {t('day.back')}
      </Button>
      <Loaded query={query}>
        {room => (
          <>
            <PageHeader
              title={room.name}
              description={[
                room.siteName,
                placeOf(room),
                t('seats', { count: room.capacity }),
              ].join(' · ')}
            >
              <Button
                variant="default"
                leftSection={<Icon path={mdiPencilOutline} size={18} />}
                onClick={() => open(RoomDialog, { room })}
              >
                {t('editRoom')}
              </Button>
            </PageHeader>
            <RoomSchedule key={room.id} room={room} />
          </>
        )}
      </Loaded>
      {dialog}
    </>
  );
};

export default RoomDayPage;
