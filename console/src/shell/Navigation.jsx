import { Box, NavLink, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { NavLink as RouterLink } from 'react-router';
import Icon from '../components/Icon.jsx';
import { navigation } from '../pages/index.js';

const Navigation = ({ onNavigate }) => {
  const { t } = useTranslation();
  return (
    <Box flex={1} p="sm" style={{ overflowY: 'auto' }}>
      {navigation.map(({ group, links }) => (
        <div key={group}>
          <Text size="xs" fw={700} c="dimmed" px="sm" pt="md" pb={6}>
            {t(`shell.groups.${group}`)}
          </Text>
          {links.map(({ area, path, nav }) => (
            <NavLink
              key={path}
              component={RouterLink}
              to={path}
              label={t(nav.labelKey, { ns: area })}
              leftSection={<Icon path={nav.icon} />}
              onClick={onNavigate}
              mih={{ base: 44, lg: 38 }}
              py={0}
              bdrs="md"
              fw={700}
            />
          ))}
        </div>
      ))}
    </Box>
  );
};

export default Navigation;
