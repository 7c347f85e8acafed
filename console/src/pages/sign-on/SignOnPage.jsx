import { Card } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useResource } from '../../api/hooks.js';
import Loaded from '../../components/Loaded.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import SettingsEditor from './SettingsEditor.jsx';

const SignOnPage = () => {
  const { t } = useTranslation('sign-on');
  const query = useResource('/sign-on');
  return (
    <>
      <PageHeader
        title={t('settings.title')}
        description={t('settings.lead')}
      />
      <Card maw={800} p={{ base: 'md', xs: 'xl' }}>
        <Loaded query={query}>
          {signOn => <SettingsEditor signOn={signOn} />}
        </Loaded>
      </Card>
    </>
  );
};

export default SignOnPage;
