import {
  Checkbox,
  Divider,
  Group,
  NativeSelect,
  Pagination,
} from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoMatch from '../../components/NoMatch.jsx';
import SearchField from '../../components/SearchField.jsx';
import TwoLines from '../../components/TwoLines.jsx';
import { filterOptions } from '../../utils/filterOptions.js';

const PER_PAGE = 6;

/** Ticks off `calendars`, each for a new room or for one of `rooms`. */
const RoomChoices = ({ calendars, rooms, showSites, chosen, onChange }) => {
  const { t } = useTranslation('calendars');
  const [{ search = '', page }, setView] = useState({ page: 1 });
  const found = filterOptions({
    search,
    options: calendars.map(each => ({
      ...each,
      label: `${each.name} ${each.resourceId}`,
    })),
  });
  const isChosen = ({ resourceId }) => Object.hasOwn(chosen, resourceId);
  const taken = new Set(Object.values(chosen));

  // A room of the same name is taken to be the same room, unless there are two.
  const choose = (some, isOn) => {
    const next = { ...chosen };
    const spare = new Map();
    for (const { id, name } of rooms.filter(room => !taken.has(room.id))) {
      spare.set(name.toLowerCase(), spare.has(name.toLowerCase()) ? '' : id);
    }
    for (const { resourceId, name } of some) {
      if (isOn) {
        next[resourceId] ??= spare.get(name.toLowerCase()) ?? '';
        spare.delete(name.toLowerCase());
      } else {
        delete next[resourceId];
      }
    }
    onChange(next);
  };

  const targets = ({ resourceId }) => [
    { value: '', label: t('choose.asNew') },
    ...rooms
      .filter(({ id }) => !taken.has(id) || id === chosen[resourceId])
      .map(({ id, name, siteName }) => ({
        value: id,
        label: t('choose.linkTo', {
          name: showSites ? `${name}, ${siteName}` : name,
        }),
      })),
  ];

  const line = calendar => (
    <Group key={calendar.resourceId} gap="xs" mih={44}>
      <Checkbox
        flex="1 1 14rem"
        miw={0}
        style={{ overflowWrap: 'anywhere' }}
        label={
          <TwoLines detail={calendar.resourceId}>{calendar.name}</TwoLines>
        }
        checked={isChosen(calendar)}
        onChange={({ target }) => choose([calendar], target.checked)}
      />
      {isChosen(calendar) && (
        <NativeSelect
          aria-label={t('choose.target', { name: calendar.name })}
          flex="0 1 24rem"
          styles={{ input: { textOverflow: 'ellipsis' } }}
          ml={32}
          data={targets(calendar)}
          value={chosen[calendar.resourceId]}
          onChange={({ target }) =>
            onChange({ ...chosen, [calendar.resourceId]: target.value })
          }
        />
      )}
    </Group>
  );

  return (
    <>
      <Group justify="space-between">
        <Checkbox
          label={t('choose.all', { count: found.length })}
          checked={found.length > 0 && found.every(isChosen)}
          onChange={({ target }) => choose(found, target.checked)}
        />
        <SearchField
          label={t('choose.search')}
          onSearch={text => setView({ search: text, page: 1 })}
        />
      </Group>
      <Divider color="var(--hairline)" />
      {found.slice((page - 1) * PER_PAGE, page * PER_PAGE).map(line)}
      {found.length === 0 && <NoMatch />}
      <Pagination
        total={Math.ceil(found.length / PER_PAGE)}
        value={page}
        onChange={next => setView({ search, page: next })}
        getItemProps={number => ({
          'aria-label': t('paging.page', { page: number }),
        })}
        withControls={false}
        hideWithOnePage
      />
    </>
  );
};

export default RoomChoices;
