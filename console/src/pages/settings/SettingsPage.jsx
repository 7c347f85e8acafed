import { Card, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { tenantUrl } from '../../api/client.js';
import { useTenant } from '../../api/hooks.js';
import CopyField from '../../components/CopyField.jsx';
import Loaded from '../../components/Loaded.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import TenantForm from './TenantForm.jsx';

const SettingsPage = () => {
  const { t } = useTranslation('settings');
  const query = useTenant();
  return (
    <>
      <PageHeader title={t('title')} description={t('lead')} />
      <Stack maw={600}>
        <Card>
          <Loaded query={query}>
            {tenant => <TenantForm tenant={tenant} />}
          </Loaded>
        </Card>
        <Card>
          <CopyField label={t('address')} value={tenantUrl} />
        </Card>
      </Stack>
    </>
  );
};

export default SettingsPage;
