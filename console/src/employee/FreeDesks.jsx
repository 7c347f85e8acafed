import { Group, Radio, Stack, Text } from '@mantine/core';
import { mdiDesk } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResource } from '../api/hooks.js';
import Empty from '../components/Empty.jsx';
import Loaded from '../components/Loaded.jsx';
import SearchField from '../components/SearchField.jsx';
import TwoLines from '../components/TwoLines.jsx';
import { placeName } from './placeName.js';

const SHOWN = 30;

const FreeDesks = ({ siteId, date, ...inputProps }) => {
  const { t } = useTranslation('employee');
  const [search, setSearch] = useState();
  const desks = useResource('/free-desks', {
    siteId,
    date,
    search,
    limit: SHOWN,
  });

  const choices = ({ items, nextCursor }) => (
    <Stack gap="xs" mt="xs" mah="36dvh" style={{ overflowY: 'auto' }}>
      {items.map(desk => (
        <Radio.Card key={desk.id} value={desk.id} radius="md" p="sm">
          <Group wrap="nowrap">
            <Radio.Indicator />
            <TwoLines detail={placeName(desk)}>{desk.name}</TwoLines>
          </Group>
        </Radio.Card>
      ))}
      {nextCursor && (
        <Text size="sm" c="dimmed">
          {t('booking.more')}
        </Text>
      )}
      {items.length === 0 && (
        <Empty
          icon={mdiDesk}
          title={t('booking.noneFree')}
          description={t('booking.noneFreeHint')}
        />
      )}
    </Stack>
  );

  return (
    <>
      <Group>
        <SearchField
          size="md"
          label={t('booking.search')}
          onSearch={text => {
            setSearch(text);
            inputProps.onChange(null);
          }}
        />
      </Group>
      <Radio.Group
        size="md"
        label={t('booking.desk')}
        inputWrapperOrder={['label', 'error', 'input']}
        {...inputProps}
      >
        <Loaded query={desks}>{choices}</Loaded>
      </Radio.Group>
    </>
  );
};

export default FreeDesks;
