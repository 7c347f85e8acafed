import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useOnReturnHome } from '../../../hooks/useOnReturnHome';
import { spacing } from '../../../theme';
import { isAhead } from '../dayLayout';
import AgendaEntry from './AgendaEntry';
import AgendaNote from './AgendaNote';

/** The rest of the day in large text. */
const AgendaList = ({ entries, onOpen }) => {
  const { t } = useTranslation('room');
  const list = useRef(null);
  useOnReturnHome(() => list.current?.scrollTo({ y: 0, animated: false }));
  const ahead = entries.filter(isAhead);

  if (ahead.length === 0) {
    return (
      <AgendaNote icon="calendar-check-outline" text={t('agenda.empty')} />
    );
  }
  return (
    <ScrollView ref={list} contentContainerStyle={styles.list}>
      {ahead.map(({ booking, phase, clashes }) => (
        <AgendaEntry
          key={booking.id}
          booking={booking}
          phase={phase}
          clashes={clashes}
          lines={3}
          onOpen={onOpen}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});

export default AgendaList;
