import { useMemo, useState } from 'react';
import { MAX_LENGTH } from '@sidelight/rules';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  Card,
  EmptyState,
  Skeleton,
  TextField,
} from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { radii, spacing, useTheme } from '../../../theme';
import { createSearch } from '../../../utils/search';
import Problem from './Problem';
import RoomRow from './RoomRow';

/** `rooms` is the query. `pickedId` is the room being saved; `error`, why that failed. */
const RoomList = ({ rooms, currentId, pickedId, error, onPick }) => {
  const { t } = useTranslation('setup');
  const { px } = useTheme();
  const format = useFormat();
  const [words, setWords] = useState('');

  const { data } = rooms;
  const hasSites = data?.some(room => room.siteId !== data[0].siteId);
  const search = useMemo(
    () =>
      createSearch(
        data ?? [],
        room => `${room.name} ${room.siteName} ${format.place(room)}`,
      ),
    [data, format],
  );

  const row = ({ item: room }) => (
    <RoomRow
      room={room}
      showSite={hasSites}
      isCurrent={room.id === currentId}
      isPicked={room.id === pickedId}
      busy={Boolean(pickedId)}
      onPress={() => onPick(room)}
    />
  );

  const placeholder = () => {
    if (rooms.isFetching) {
      return <Skeleton rows={4} />;
    }
    if (rooms.error) {
      return <Problem code={rooms.error.code} onRetry={rooms.refetch} />;
    }
    const kind = data?.length ? 'noMatch' : 'none';
    return (
      <EmptyState
        icon="door"
        title={t(`room.${kind}.title`)}
        message={t(`room.${kind}.help`)}
        actions={[
          {
            label: t('room.reload'),
            variant: 'secondary',
            onPress: rooms.refetch,
          },
        ]}
      />
    );
  };

  return (
    <Card padding={28} style={[styles.card, { gap: px(20) }]}>
      <TextField
        hideLabel
        icon="magnify"
        label={t('room.search')}
        placeholder={t('room.search')}
        value={words}
        onChangeText={setWords}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_LENGTH.name}
      />
      {error && <Problem code={error.code} />}
      <FlatList
        data={search(words)}
        renderItem={row}
        ListEmptyComponent={placeholder()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radii.banner },
  rows: { flexGrow: 1, gap: spacing.md },
});

export default RoomList;
