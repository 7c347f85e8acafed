import { Button, Group } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Icon from '../Icon.jsx';
import Message from '../Message.jsx';

const MAX_BUTTONS = 6;

const UnknownSites = ({ names, onAdd }) => {
  const { t } = useTranslation();
  return (
    <Message>
      {t('csv.unknownSites', { count: names.length })}
      <Group gap="xs" mt="xs">
        {names.slice(0, MAX_BUTTONS).map(name => (
          <Button
            key={name}
            variant="default"
            maw="min(100%, 14rem)"
            leftSection={<Icon path={mdiPlus} size={18} />}
            onClick={() => onAdd(name)}
          >
            {t('csv.addSite', { name })}
          </Button>
        ))}
      </Group>
    </Message>
  );
};

export default UnknownSites;
