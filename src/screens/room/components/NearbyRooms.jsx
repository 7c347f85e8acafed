import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { BOOKING_MINUTES } from '@sidelight/rules';
import { Chip, ListRow, Pill } from '../../../components/common';
import { slotIn } from '../../../hooks/useFindRoom';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme';

const NearbyRooms = ({ rooms, minutes, sendingId, onMinutes, onBook }) => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const now = useNow();

  const availability = room => {
    if (room.id === sendingId) {
      return { tone: 'neutral', label: t('find.booking') };
    }
    if (!room.freeUntil) {
      return { tone: 'free', label: t('freeAllDay') };
    }
    const time = format.time(room.freeUntil);
    return slotIn(room, now, minutes)?.minutes === minutes
      ? { tone: 'free', label: t('freeUntil', { time }) }
      : { tone: 'soon', label: t('find.onlyUntil', { time }) };
  };

  const renderRoom = ({ item: room }) => {
    const pill = availability(room);
    const facts = format.roomFacts(room);
    return (
      <ListRow
        icon="door"
        title={room.name}
        subtitle={facts}
        label={[t('book.title', { name: room.name }), facts, pill.label].join(
          ', ',
        )}
        busy={Boolean(sendingId)}
        onPress={() => onBook(room)}
      >
        <Pill {...pill} />
      </ListRow>
    );
  };

  return (
    <>
      <View role="radiogroup" aria-label={t('howLong')} style={styles.chips}>
        {BOOKING_MINUTES.map(choice => (
          <Chip
            key={choice}
            label={t('minutes', { minutes: choice })}
            selected={choice === minutes}
            onPress={() => onMinutes(choice)}
            style={styles.chip}
          />
        ))}
      </View>
      <FlatList
        data={rooms}
        renderItem={renderRoom}
        contentContainerStyle={styles.list}
      />
    </>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.md },
  chip: { flex: 1 },
  list: { gap: spacing.md },
});

export default NearbyRooms;
