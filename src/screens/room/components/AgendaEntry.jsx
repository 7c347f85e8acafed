import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Tappable } from '../../../components/common';
import { useMeetingWords } from '../../../hooks/useMeetingWords';
import { colors, radii, spacing, tones } from '../../../theme';
import { dotted } from '../../../utils/dotted';

/** A meeting in the day: one or two lines on the timeline, three in the list. */
const AgendaEntry = ({ booking, phase, clashes, lines, labelTop, onOpen }) => {
  const { t } = useTranslation('room');
  const { title, times, organiser } = useMeetingWords(booking);
  const isListed = lines === 3;
  const color =
    phase === 'past' || phase === 'released' ? colors.secondary : colors.ink;
  const note = dotted(
    clashes && t('meeting.clash'),
    phase === 'released' ? t('meeting.released') : organiser,
  );
  const icon =
    (booking.pending && 'cloud-upload-outline') ||
    (clashes && 'alert-outline') ||
    (booking.joinUrl && 'video-outline');

  return (
    <Tappable
      label={dotted(title, times, note, booking.pending && t('pendingSync'))}
      onPress={() => onOpen(booking)}
      style={[
        styles.entry,
        isListed ? styles.listed : styles.block,
        styles[phase],
        booking.pending && styles.pending,
        labelTop !== undefined && [styles.tall, { paddingTop: labelTop }],
      ]}
    >
      <View style={styles.words}>
        {isListed && <AppText variant="label">{times}</AppText>}
        <AppText
          variant="button"
          size={isListed ? 22 : 18}
          color={color}
          numberOfLines={isListed ? 2 : 1}
        >
          {title}
        </AppText>
        {lines > 1 && (
          <AppText variant="small" color={colors.secondary} numberOfLines={1}>
            {dotted(!isListed && phase !== 'released' && times, note)}
          </AppText>
        )}
      </View>
      {Boolean(icon) && (
        <Icon
          name={icon}
          size={24}
          color={clashes ? tones.busy.strong : color}
        />
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  block: {
    flex: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.timeline,
  },
  listed: { padding: spacing.lg, borderRadius: radii.card },
  tall: { alignItems: 'flex-start' },
  running: {
    backgroundColor: tones.busy.soft,
    borderColor: tones.busy.gradient[1],
  },
  past: { backgroundColor: colors.sunken, borderColor: colors.border },
  released: { backgroundColor: colors.ground, borderStyle: 'dashed' },
  pending: { borderStyle: 'dashed' },
  words: { flex: 1, gap: 2 },
});

export default memo(AgendaEntry);
