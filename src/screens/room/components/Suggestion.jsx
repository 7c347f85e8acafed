import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Tappable } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { useNearbyRooms } from '../../../hooks/useNearbyRooms';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { colors, radii, spacing, useTheme } from '../../../theme';
import { dotted } from '../../../utils/dotted';

const Suggestion = () => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const { navigate } = useNavigation();
  const { px, target, largeText } = useTheme();
  const { isOnline } = useSyncStatus();
  const { data, isError } = useNearbyRooms();
  const room = isOnline && !isError && data?.[0];

  if (!room) {
    return null;
  }
  const isFree = room.freeUntil
    ? t('find.isFreeUntil', { time: format.time(room.freeUntil) })
    : t('find.isFree');
  const sentence = dotted(isFree, !largeText && format.place(room));

  return (
    <Tappable
      label={`${room.name} ${sentence}`}
      onPress={() => navigate('FindRoom')}
      style={[
        styles.strip,
        { minHeight: target(72), paddingHorizontal: px(spacing.xl) },
      ]}
    >
      <Icon name="walk" color={colors.white} />
      <AppText
        size={22}
        color={colors.white}
        numberOfLines={1}
        style={styles.words}
      >
        <AppText size={22} weight="extraBold" color={colors.white}>
          {room.name}
        </AppText>
        {` ${sentence}`}
      </AppText>
      <Icon
        name="chevron-right"
        size={largeText ? 28 : 40}
        color={colors.white}
      />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.shade,
  },
  words: { flex: 1 },
});

export default Suggestion;
