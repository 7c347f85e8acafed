import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Icon,
  Tappable,
} from '../../../components/common';
import { useMeetingWords } from '../../../hooks/useMeetingWords';
import { colors, spacing, useTheme } from '../../../theme';
import { dotted } from '../../../utils/dotted';
import JoinButton from './JoinButton';
import MeetingFlags from './MeetingFlags';

const MeetingCard = ({ booking, status, onCheckIn }) => {
  const { t } = useTranslation('room');
  const { navigate } = useNavigation();
  const { px, font, largeText, compact } = useTheme();
  const { title, times, organiser } = useMeetingWords(booking);
  const checkedIn = booking.status === 'checkedIn' && t('meeting.checkedIn');
  const facts = largeText
    ? dotted(times, organiser || checkedIn)
    : dotted(times, organiser, checkedIn);
  const open = () => navigate('MeetingDetail', { bookingId: booking.id });
  const padding = px(largeText ? spacing.lg : spacing.xl);

  return (
    <Card padding={0} style={styles.card}>
      <Tappable
        label={`${t('meeting.details')}: ${title}, ${facts}`}
        onPress={open}
        style={[
          styles.summary,
          { paddingVertical: padding, paddingLeft: px(spacing.xl) },
        ]}
      >
        <View style={styles.wrap}>
          <View style={[styles.words, { flexBasis: font(280) }]}>
            <AppText
              variant={
                title.length > (onCheckIn ? 13 : 20) ? 'heading' : 'card'
              }
              numberOfLines={largeText ? 1 : 2}
            >
              {title}
            </AppText>
            <AppText color={colors.secondary} numberOfLines={2}>
              {facts}
            </AppText>
          </View>
          <MeetingFlags booking={booking} status={status} />
        </View>
      </Tappable>
      <JoinButton booking={booking} iconOnly={largeText || compact} />
      {onCheckIn ? (
        <Button
          icon={largeText ? null : 'check'}
          label={t('actions.checkIn')}
          onPress={onCheckIn}
          style={{ marginRight: padding }}
        />
      ) : (
        <Tappable
          aria-hidden
          tabIndex={-1}
          label={t('meeting.details')}
          onPress={open}
          style={[styles.chevron, { paddingRight: padding }]}
        >
          <Icon name="chevron-right" size={largeText ? 28 : 40} />
        </Tappable>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  wrap: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  chevron: { alignSelf: 'stretch', justifyContent: 'center' },
  words: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});

export default MeetingCard;
