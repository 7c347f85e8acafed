import { Anchor, List, Stack } from '@mantine/core';
import { Trans, useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { tenantUrl } from '../../api/client.js';
import CopyField from '../../components/CopyField.jsx';

const linkTo = path => (
  <Anchor component={Link} to={path} inherit underline="always" />
);

const PairingSteps = () => {
  const { t } = useTranslation('fleet');
  return (
    <Stack ta="left" w="100%" maw={480}>
      <List type="ordered" size="sm" spacing="xs">
        <List.Item>
          <Trans
            t={t}
            i18nKey="pair.rooms"
            components={{
              rooms: linkTo('/rooms'),
              calendars: linkTo('/calendars'),
            }}
          />
        </List.Item>
        <List.Item>{t('pair.server')}</List.Item>
        <List.Item>{t('pair.signIn')}</List.Item>
      </List>
      <CopyField label={t('pair.address')} value={tenantUrl} />
    </Stack>
  );
};

export default PairingSteps;
