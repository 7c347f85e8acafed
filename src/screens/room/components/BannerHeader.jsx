import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { useFormat } from '../../../hooks/useFormat';
import { spacing, useTheme } from '../../../theme';
import Logo from './Logo';
import SyncBadge from './SyncBadge';

const BannerHeader = ({ room, time, color }) => {
  const format = useFormat();
  const { largeText } = useTheme();
  const lines = largeText ? 1 : 2;

  return (
    <View style={styles.header}>
      <Logo color={color} />
      <View style={styles.room}>
        <AppText
          role="heading"
          variant="title"
          size={room.name.length > 16 ? 24 : 36}
          color={color}
          numberOfLines={lines}
        >
          {room.name}
        </AppText>
        <AppText variant="label" color={color} numberOfLines={lines}>
          {format.roomFacts(room)}
        </AppText>
      </View>
      {!largeText && <SyncBadge />}
      <AppText variant="title" weight="bold" size={44} color={color}>
        {time}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  room: { flex: 1 },
});

export default memo(BannerHeader);
