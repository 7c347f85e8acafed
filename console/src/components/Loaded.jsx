import { Button } from '@mantine/core';
import { mdiCloudAlertOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Empty from './Empty.jsx';
import Loading from './Loading.jsx';
import Message from './Message.jsx';

/** Draws `children(data)`, or the query's loading or error state. */
const Loaded = ({ query, children }) => {
  const { t } = useTranslation();

  if (query.data !== undefined) {
    return (
      <>
        {query.isError && (
          <Message tone="warning" title={t('failure.stale')} m="sm">
            {query.error.message}
          </Message>
        )}
        {children(query.data)}
      </>
    );
  }
  if (query.isError) {
    return (
      <Empty
        role="alert"
        color="red"
        icon={mdiCloudAlertOutline}
        title={t('failure.load')}
        description={query.error.message}
      >
        {query.error.status !== 404 && (
          <Button variant="default" onClick={() => query.refetch()}>
            {t('retry')}
          </Button>
        )}
      </Empty>
    );
  }
  return <Loading />;
};

export default Loaded;
