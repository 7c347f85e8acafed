import { AppShell, Box, Burger, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import Logo from '../components/Logo.jsx';
import { notices } from '../pages/index.js';
import Account from './Account.jsx';
import Navigation from './Navigation.jsx';
import classes from './Shell.module.css';

const Shell = ({ session }) => {
  const { t } = useTranslation();
  const [menuOpen, menu] = useDisclosure();

  return (
    <AppShell
      className={classes.shell}
      header={{ height: { base: 60, lg: 0 } }}
      navbar={{
        width: 248,
        breakpoint: 'lg',
        collapsed: { mobile: !menuOpen },
      }}
      padding={{ base: 'md', md: 'xl' }}
    >
      <AppShell.Header hiddenFrom="lg">
        <Group h="100%" px="md" justify="space-between">
          <Logo />
          <Burger
            aria-label={t('shell.menu')}
            aria-expanded={menuOpen}
            opened={menuOpen}
            onClick={menu.toggle}
            size="sm"
            w={44}
            h={44}
            p={13}
          />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar
        aria-label={t('shell.navigation')}
        className={classes.navbar}
        mod={{ open: menuOpen }}
      >
        <Box visibleFrom="lg" px={24} pt={34}>
          <Logo />
        </Box>
        <Navigation onNavigate={menu.close} />
        <Account session={session} />
      </AppShell.Navbar>
      <AppShell.Main>
        <Box maw={1240} mx="auto">
          <Stack className={classes.notices} gap="sm" mb="lg">
            {notices.map(({ area, Notice }) => (
              <Notice key={area} />
            ))}
          </Stack>
          <Outlet />
        </Box>
      </AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
};

export default Shell;
