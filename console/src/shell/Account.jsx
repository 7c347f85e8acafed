import { ActionIcon, Box, Divider, Group, Text, Tooltip } from '@mantine/core';
import { mdiLogout } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { api } from '../api/client.js';
import { useAction, useTenant } from '../api/hooks.js';
import { queryClient, SESSION_PATH } from '../api/queryClient.js';
import Icon from '../components/Icon.jsx';

const endSession = async () => {
  await api.delete(SESSION_PATH);
  await queryClient.resetQueries({ queryKey: [SESSION_PATH] });
  queryClient.removeQueries({ type: 'inactive' });
};

const Account = ({ session }) => {
  const { t } = useTranslation();
  const tenant = useTenant().data;
  const signOut = useAction(endSession);

  return (
    <>
      <Divider color="var(--hairline)" />
      <Group p="sm" pl={24} gap="xs" wrap="nowrap">
        <Box flex={1} miw={0}>
          <Text size="sm" fw={700} truncate>
            {tenant?.name}
          </Text>
          <Text size="xs" c="dimmed" truncate>
            {session.email ?? session.name}
          </Text>
        </Box>
        <Tooltip label={t('shell.signOut')}>
          <ActionIcon
            aria-label={t('shell.signOut')}
            variant="subtle"
            color="gray"
            size={44}
            loading={signOut.isPending}
            onClick={() => signOut.mutate()}
          >
            <Icon path={mdiLogout} />
          </ActionIcon>
        </Tooltip>
      </Group>
    </>
  );
};

export default Account;
