import { Button, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { useAction, useSession } from '../../api/hooks.js';
import { SESSION_PATH } from '../../api/queryClient.js';
import Message from '../../components/Message.jsx';

const TONES = { approved: 'success', refused: 'info', expired: 'warning' };

/** The phone now holds a console session, which serves the next tablet too. */
const ApprovalOutcome = ({ status, onSignedOut }) => {
  const { t } = useTranslation('sign-on');
  const session = useSession().data;
  const signOut = useAction(() => api.delete(SESSION_PATH).then(onSignedOut));

  return (
    <>
      <Message tone={TONES[status]}>{t(`approval.${status}`)}</Message>
      {session && (
        <Text size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
          {t('approval.stillSignedIn', {
            admin: session.email ?? session.name,
          })}
        </Text>
      )}
      <Button
        variant="default"
        size="md"
        h={48}
        loading={signOut.isPending}
        onClick={() => signOut.mutate()}
      >
        {t('approval.signOut')}
      </Button>
    </>
  );
};

export default ApprovalOutcome;
