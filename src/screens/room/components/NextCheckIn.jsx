import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card } from '../../../components/common';
import { useMeetingWords } from '../../../hooks/useMeetingWords';
import { MIN_TARGET, spacing, useTheme } from '../../../theme';
import NextMeeting from './NextMeeting';

/** Lets the next meeting check in while the one before it still has the banner. */
const NextCheckIn = ({ booking, onCheckIn }) => {
  const { t } = useTranslation('room');
  const { px, target, largeText } = useTheme();
  const { title } = useMeetingWords(booking);

  return (
    <Card
      padding={spacing.sm}
      style={[
        styles.row,
        {
          paddingLeft: px(spacing.xl),
          paddingRight: px(largeText ? spacing.lg : spacing.xl),
        },
      ]}
    >
      <NextMeeting booking={booking} />
      <Button
        icon={largeText ? null : 'check'}
        label={t('actions.checkIn')}
        aria-label={`${t('actions.checkIn')}, ${title}`}
        onPress={onCheckIn}
        style={{ minHeight: target(MIN_TARGET) }}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

export default NextCheckIn;
