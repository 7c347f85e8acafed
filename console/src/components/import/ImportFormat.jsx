import { Box, Table, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useAll } from '../../api/hooks.js';

/** Shows what a file looks like, with one of the tenant's own sites. */
const ImportFormat = ({ example }) => {
  const { t } = useTranslation();
  const sites = useAll('/sites').data ?? [];
  const site = { Site: sites[0]?.name };
  const required = { ...example.required, ...(sites.length > 1 && site) };
  const row = { ...required, ...site, ...example.optional };

  return (
    <>
      <Text size="sm">
        {t('csv.format', { required: Object.keys(required) })}
      </Text>
      <Box
        role="group"
        aria-label={t('csv.example')}
        tabIndex={0}
        style={{ overflowX: 'auto', whiteSpace: 'nowrap' }}
      >
        <Table
          withTableBorder
          withColumnBorders
          bg="var(--ground)"
          data={{ head: Object.keys(row), body: [Object.values(row)] }}
        />
      </Box>
      <Text size="sm" c="dimmed">
        {t('csv.matching')}
      </Text>
    </>
  );
};

export default ImportFormat;
