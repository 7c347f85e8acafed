import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { Mark } from '../../../components/common';
import { noteTap } from '../../../hooks/useStrayTapGuard';
import { useTheme } from '../../../theme';

const MARK_SIZE = 40;

/** Five taps lead admins in. A screen reader, which takes taps for itself, gets an action instead. */
const Logo = ({ color }) => {
  const { t } = useTranslation('room');
  const { navigate } = useNavigation();
  const { px, target } = useTheme();
  const openAdmin = () => navigate('AdminSignIn');
  const fiveTaps = useTapGesture({
    numberOfTaps: 5,
    maxDelay: 600,
    onActivate: openAdmin,
  });
  const side = target(64);

  return (
    <View style={{ marginHorizontal: (px(MARK_SIZE) - side) / 2 }}>
      <GestureDetector gesture={fiveTaps}>
        <View
          accessible
          role="img"
          aria-label="Sidelight"
          accessibilityActions={[{ name: 'admin', label: t('actions.admin') }]}
          onAccessibilityAction={openAdmin}
          onTouchStart={noteTap}
          style={[styles.logo, { width: side, height: side }]}
        >
          <Mark size={MARK_SIZE} color={color} />
        </View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center' },
});

export default memo(Logo);
