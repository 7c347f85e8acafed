import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  extend,
  EXTEND_MINUTES,
  findConflict,
  MINUTE,
  toMs,
} from '@sidelight/rules';
import { AppText, Button } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { spacing, useTheme } from '../../../theme';

const ExtendChoices = ({
  booking,
  status: { bookings, now, room },
  onExtend,
}) => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const { px, largeText } = useTheme();

  const outlook = minutes => {
    const { refusal } = extend(booking, {
      at: now,
      bookings,
      minutes,
      timezone: room.timezone,
    });
    const added = {
      id: booking.id,
      start: booking.end,
      end: toMs(booking.end) + minutes * MINUTE,
    };
    if (refusal === 'conflict') {
      const time = format.time(findConflict(added, bookings, now).start);
      return {
        caption: t('takenFrom', { time }),
        disabledReason: t('extend.conflict', { time }),
      };
    }
    return refusal
      ? {
          caption: t('extend.notToday'),
          disabledReason: t(`refusal.${refusal}`),
        }
      : { caption: t('until', { time: format.time(added.end) }) };
  };

  return (
    <View style={styles.section}>
      {!largeText && <AppText variant="button">{t('extend.question')}</AppText>}
      <View style={[styles.choices, { gap: px(20) }]}>
        {EXTEND_MINUTES.map(minutes => (
          <Button
            key={minutes}
            size="large"
            label={t('extend.button', { minutes })}
            {...outlook(minutes)}
            onPress={() => onExtend(minutes)}
            style={[styles.choice, { minHeight: px(130) }]}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  choices: { flexDirection: 'row' },
  choice: { flex: 1, paddingHorizontal: spacing.md },
});

export default ExtendChoices;
