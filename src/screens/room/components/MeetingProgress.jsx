import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { checkInWindow, toMs } from '@sidelight/rules';
import { AppText, Card, Gradient, Pill } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { useMeetingWords } from '../../../hooks/useMeetingWords';
import { colors, radii, spacing, tones, useTheme } from '../../../theme';
import { phaseOf } from '../dayLayout';
import { isComingUp, minutesUntil } from '../statusWords';
import JoinButton from './JoinButton';
import MeetingFlags from './MeetingFlags';

const progressOf = (t, format, booking, status) => {
  const { now, next } = status;
  const start = toMs(booking.start);
  const timeTo = time => ({
    duration: format.duration(minutesUntil(time, now)),
  });

  switch (phaseOf(booking, now)) {
    case 'running':
      return {
        done: (now - start) / (toMs(booking.end) - start),
        lead: t('detail.left', timeTo(booking.end)),
        aside: isComingUp(next?.start, status)
          ? t('detail.nextAt', { time: format.time(next.start) })
          : t('detail.lastToday'),
      };
    case 'upcoming': {
      const opens = checkInWindow(booking).start;
      return {
        done: 0,
        lead: t('detail.startsIn', timeTo(start)),
        aside:
          now < opens && t('detail.checkInOpens', { time: format.time(opens) }),
      };
    }
    case 'released':
      return {
        done: 0,
        lead: t('meeting.released'),
        aside: t('detail.nobodyCame'),
      };
    default:
      return { done: 1, lead: t('detail.over'), tone: 'neutral' };
  }
};

const MeetingProgress = ({ booking, status }) => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const { px, largeText, compact } = useTheme();
  const { times } = useMeetingWords(booking);
  const {
    done,
    lead,
    aside,
    tone = 'busy',
  } = progressOf(t, format, booking, status);

  return (
    <Card
      padding={largeText || compact ? 28 : 40}
      style={[styles.card, { gap: px(largeText ? 12 : 20) }]}
    >
      <View style={styles.top}>
        <View aria-live="polite" style={styles.facts}>
          <AppText
            variant={times.length > 16 ? 'card' : 'display'}
            style={styles.times}
          >
            {times}
          </AppText>
          {booking.status === 'checkedIn' && (
            <Pill tone="free" icon="check" label={t('meeting.checkedIn')} />
          )}
          <MeetingFlags booking={booking} status={status} />
        </View>
        <JoinButton booking={booking} />
      </View>
      <View style={[styles.track, { height: px(14) }]}>
        <View style={{ width: `${done * 100}%` }}>
          <Gradient colors={tones[tone].gradient} radius={radii.pill} />
        </View>
      </View>
      <View style={styles.captions}>
        <AppText weight="extraBold">{lead}</AppText>
        <AppText color={colors.secondary}>{aside}</AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.banner },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  times: { marginRight: spacing.md, maxWidth: '100%' },
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.sunken,
  },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});

export default MeetingProgress;
