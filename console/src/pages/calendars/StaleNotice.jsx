import { Anchor } from '@mantine/core';
import { MINUTE } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { Link, useMatch } from 'react-router';
import { useResource } from '../../api/hooks.js';
import Message from '../../components/Message.jsx';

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
    <Message tone="warning" title={title}>
      {t('notice.body')}{' '}
      <Anchor
        component={Link}
        to="/calendars"
        inherit
        c="inherit"
        underline="always"
      >
        {t('notice.link')}
      </Anchor>
    </Message>
  );
};

export default StaleNotice;
