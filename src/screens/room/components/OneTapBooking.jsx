import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common';
import { colors, spacing, useTheme } from '../../../theme';
import NextMeeting from './NextMeeting';

const OneTapBooking = ({ minutes, next, onPress }) => {
  const { t } = useTranslation('room');
  const { px, largeText } = useTheme();

  return (
    <View style={styles.row}>
      <Button
        variant="inverse"
        size="large"
        icon="lightning-bolt"
        label={t('actions.takeIt', { minutes })}
        onPress={onPress}
        style={largeText ? styles.wide : { minHeight: px(104) }}
      />
      {next && !largeText && (
        <NextMeeting booking={next} color={colors.white} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  wide: { flex: 1 },
});

export default OneTapBooking;
