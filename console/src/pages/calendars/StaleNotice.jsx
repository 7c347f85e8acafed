import { MINUTE } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { useMatch } from 'react-router';
import { useResource } from '../../api/hooks.js';
import ShellNotice from '../../components/ShellNotice.jsx';

const StaleNotice = () => {
  const { t } = useTranslation('calendars');
  const isShownInFull = useMatch('/calendars');
  const { data } = useResource(
    '/calendar-rooms',
    { only: 'stale', limit: 1 },
    { refetchInterval: MINUTE },
  );
  if (isShownInFull || !data?.items.length) {
    return null;
  }
  const title = t('notice.title', {
    name: data.items[0].name,
    context: data.nextCursor && 'several',
  });
  return (
    <ShellNotice title={title} to="/calendars" linkLabel={t('notice.link')}>
      {t('notice.body')}
    </ShellNotice>
  );
};

export default StaleNotice;
