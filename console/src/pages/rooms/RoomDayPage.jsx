import { Button } from '@mantine/core';
import { mdiPencilOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useResource } from '../../api/hooks.js';
import BackLink from '../../components/BackLink.jsx';
import Icon from '../../components/Icon.jsx';
import Loaded from '../../components/Loaded.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import { placeOf } from '../../components/places/placeOf.js';
import { useDialog } from '../../components/useDialog.jsx';
import RoomDialog from './RoomDialog.jsx';
import RoomSchedule from './RoomSchedule.jsx';

const RoomDayPage = () => {
  const { t } = useTranslation('rooms');
  const query = useResource(`/rooms/${encodeURIComponent(useParams().id)}`);
  const [dialog, open] = useDialog();

  return (
    <>
      <BackLink to="/rooms">{t('day.back')}</BackLink>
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
