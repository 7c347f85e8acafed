import { memo, useCallback, useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Skeleton } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { colors, spacing, useTheme } from '../../../theme';
import { dayEntries } from '../dayLayout';
import AgendaList from './AgendaList';
import AgendaNote from './AgendaNote';
import SyncBadge from './SyncBadge';
import Timeline from './Timeline';

const Agenda = ({ status: { bookings, today, now, state, isLoading } }) => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const { navigate } = useNavigation();
  const { px, largeText } = useTheme();
  const entries = useMemo(
    () => dayEntries(bookings, today, now),
    [bookings, today, now],
  );
  const open = useCallback(
    ({ id }) => navigate('MeetingDetail', { bookingId: id }),
    [navigate],
  );

  const day = () => {
    if (isLoading) {
      return <Skeleton rows={4} />;
    }
    if (state === 'unknown') {
      return (
        <AgendaNote
          icon="calendar-question-outline"
          text={t('agenda.unknown')}
        />
      );
    }
    return largeText ? (
      <AgendaList entries={entries} onOpen={open} />
    ) : (
      <Timeline entries={entries} day={today} now={now} onOpen={open} />
    );
  };

  return (
    <View style={styles.agenda}>
      <View
        style={[
          styles.heading,
          !largeText && { paddingVertical: px(spacing.md) },
        ]}
      >
        <AppText role="heading" variant="card" size={26}>
          {t('agenda.today')}
        </AppText>
        <AppText variant="label" color={colors.secondary}>
          {largeText ? format.shortDate(now) : format.date(now)}
        </AppText>
      </View>
      {largeText && <SyncBadge />}
      {day()}
    </View>
  );
};

const styles = StyleSheet.create({
  agenda: { flex: 1, gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingRight: spacing.sm,
  },
});

export default memo(Agenda);
