import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useFormat } from '../../hooks/useFormat';
import { useRoomStatus } from '../../hooks/useRoomStatus';
import { spacing, useTheme } from '../../theme';
import ActionRow from './components/ActionRow';
import Agenda from './components/Agenda';
import StatusBanner from './components/StatusBanner';
import { whyNotBookable } from './statusWords';

const RoomHomeScreen = () => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const { px, largeText } = useTheme();
  const status = useRoomStatus();
  // A tap shows on the banner first; the rest follows a frame later.
  const laterStatus = useDeferredValue(status);
  const actions = (
    <ActionRow whyNotBookable={whyNotBookable(t, format, laterStatus)} />
  );
  const gap = px(spacing.lg);

  return (
    <SafeAreaView style={styles.fill}>
      <View style={[styles.fill, { padding: px(20), gap }]}>
        <View style={[styles.columns, { gap: px(largeText ? 20 : 28) }]}>
          <View style={[styles.main, { gap }]}>
            <StatusBanner status={status} />
            {!largeText && actions}
          </View>
          <Agenda status={laterStatus} />
        </View>
        {largeText && actions}
      </View>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 2.09 },
});

export default RoomHomeScreen;
