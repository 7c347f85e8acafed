import { Button } from '@mantine/core';
import { mdiPencilOutline, mdiSendOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { api } from '../../api/client.js';
import { useAction, useResource } from '../../api/hooks.js';
import BackLink from '../../components/BackLink.jsx';
import Icon from '../../components/Icon.jsx';
import Loaded from '../../components/Loaded.jsx';
import MainButton from '../../components/MainButton.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import { useDialog } from '../../components/useDialog.jsx';
import DeliveryLog from './DeliveryLog.jsx';
import WebhookDialog from './WebhookDialog.jsx';

const DeliveriesPage = () => {
  const { t } = useTranslation('webhooks');
  const path = `/webhooks/${encodeURIComponent(useParams().id)}`;
  const query = useResource(path);
  const test = useAction(() => api.post(`${path}/test`, {}));
  const [dialog, open] = useDialog();

  return (
    <>
      <BackLink to="/webhooks">{t('log.back')}</BackLink>
      <Loaded query={query}>
        {webhook => (
          <>
            <PageHeader title={t('log.title')} description={webhook.url}>
              <Button
                variant="default"
                leftSection={<Icon path={mdiPencilOutline} size={18} />}
                onClick={() => open(WebhookDialog, { webhook })}
              >
                {t('editTitle')}
              </Button>
              <MainButton
                icon={mdiSendOutline}
                loading={test.isPending}
                onClick={() => test.mutate()}
              >
                {t('log.test')}
              </MainButton>
            </PageHeader>
            <DeliveryLog path={`${path}/deliveries`} />
          </>
        )}
      </Loaded>
      {dialog}
    </>
  );
};

export default DeliveriesPage;
