import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { useMeetingWords } from '../../../hooks/useMeetingWords';

const NextMeeting = ({ booking, color }) => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const { title } = useMeetingWords(booking);

  return (
    <View style={styles.next}>
      <AppText variant="label" color={color} numberOfLines={1}>
        {t('status.next', { time: format.time(booking.start) })}
      </AppText>
      <AppText variant="heading" color={color} numberOfLines={1}>
        {title}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  next: { flex: 1 },
});

export default NextMeeting;
